const EVENTS = ["click", "keydown", "input", "wheel", "touchmove"];
const OPTIONS = { capture: true, passive: true };

/** Hears input anywhere on the page, dialogs included. */
export function watchPageInput(onInput: () => void) {
  EVENTS.forEach((name) => addEventListener(name, onInput, OPTIONS));
  return () => EVENTS.forEach((name) => removeEventListener(name, onInput, OPTIONS));
}
