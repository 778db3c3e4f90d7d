import { useCallback, useRef } from "react";
import { useWhileOnScreen } from "@/hooks/useWhileOnScreen";
import { isBrowser } from "@/services/platform";

const isFocusLost = () => document.activeElement?.matches("body, [aria-hidden=true] *");

/** Props for a screen's heading, which takes over a browser's focus from the screen that was left. */
export function useArrivalFocus(): object {
  const ref = useRef<HTMLElement>(null);
  useWhileOnScreen(
    useCallback(() => {
      if (!isBrowser) return;
      const frame = requestAnimationFrame(() => {
        if (isFocusLost()) ref.current?.focus({ preventScroll: true });
      });
      return () => cancelAnimationFrame(frame);
    }, [])
  );
  return isBrowser ? { ref, tabIndex: -1 } : {};
}
