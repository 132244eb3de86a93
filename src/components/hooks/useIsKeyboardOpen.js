import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

// With a hardware scanner attached, iOS reports its shortcut bar as a keyboard.
const MAX_ACCESSORY_BAR_HEIGHT = 100;

function subscribeToKeyboard(notify) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, notify),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function useIsKeyboardOpen() {
  return useSyncExternalStore(
    subscribeToKeyboard,
    () =>
      Keyboard.isVisible() &&
      Keyboard.metrics().height > MAX_ACCESSORY_BAR_HEIGHT,
  );
}
