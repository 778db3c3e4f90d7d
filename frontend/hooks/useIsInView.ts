import { useCallback, useRef } from "react";
import { useWhileOnScreen } from "./useWhileOnScreen";

/** Returns a function that tells, once a slow call has ended, whether the caller is still in view. */
export function useIsInView() {
  const inView = useRef(false);
  useWhileOnScreen(
    useCallback(() => {
      inView.current = true;
      return () => void (inView.current = false);
    }, [])
  );
  return () => inView.current;
}
