// On a phone, the root view hears every touch.
export const watchPageInput = (_onInput: () => void) => () => {};
