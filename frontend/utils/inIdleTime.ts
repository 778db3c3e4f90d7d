import { isBrowser } from "@/services/platform";

const PAUSE = 200;

/**
 * Does optional work one step at a time, while a browser has nothing else to do. It does nothing
 * where idle time is not reported. Returns a function that gives up the remaining steps.
 */
export function inIdleTime(steps: (() => void)[]) {
  let left = isBrowser && "requestIdleCallback" in globalThis ? steps : [];
  function next() {
    if (left.length === 0) return;
    setTimeout(() => {
      requestIdleCallback(() => {
        left[0]?.();
        left = left.slice(1);
        next();
      });
    }, PAUSE);
  }
  next();
  return () => void (left = []);
}
