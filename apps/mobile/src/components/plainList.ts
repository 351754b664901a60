/** For a FlashList of rows: a new first row comes into view, and one tap works with the keyboard up. */
export const PLAIN_LIST = {
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
} as const;
