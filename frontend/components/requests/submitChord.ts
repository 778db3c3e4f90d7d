/** Only a browser reports the modifier keys. */
interface KeyPress {
  nativeEvent: { key: string; ctrlKey?: boolean; metaKey?: boolean };
}

/** Ctrl+Enter or ⌘+Enter, for a box in which Enter starts a new line. */
export const isSubmitChord = ({ nativeEvent: { key, ctrlKey, metaKey } }: KeyPress) =>
  key === "Enter" && Boolean(ctrlKey || metaKey);
