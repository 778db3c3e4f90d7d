import { keyProps } from "./keyProps";

function moveFocus(step: number) {
  const focused = document.activeElement;
  const items = [...(focused?.parentElement?.children ?? [])].filter((item) =>
    item.matches("[tabindex]:not([aria-disabled=true])")
  );
  const next = items.at((items.findIndex((item) => item === focused) + step) % items.length);
  if (!(next instanceof HTMLElement)) return undefined;
  next.focus();
  return next;
}

/** Props for a list, so that the up and down arrows move the focus between its children. */
export const arrowFocus = keyProps({ ArrowDown: () => moveFocus(1), ArrowUp: () => moveFocus(-1) });

/** Props for a line of radio buttons, so that the left and right arrows choose among them. */
export const arrowChoice = keyProps({
  ArrowRight: () => moveFocus(1)?.click(),
  ArrowLeft: () => moveFocus(-1)?.click(),
});
