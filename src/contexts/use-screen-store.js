import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

const selectAll = state => state;

/**
 * Like zustand's `useStore`, but a covered screen skips updates and catches up
 * on focus. A tap on an item thus never renders the lists underneath it.
 */
export function useScreenStore(store, selector = selectAll) {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    notify => {
      const unsubscribeFromFocus = navigation.addListener('focus', notify);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) notify();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
