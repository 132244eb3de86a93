import { Platform } from 'react-native';

/** FlashList settings for a list under a search field and filters. */
export const FILTERED_LIST_PROPS = {
  // By default FlashList follows a row that moves, which fights a new filter.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  // iOS has no key that closes the keyboard.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
};
