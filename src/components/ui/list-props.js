/** FlashList settings for a list under a search field and filters. */
export const FILTERED_LIST_PROPS = {
  // By default FlashList follows a row that moves, which fights a new filter.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
};
