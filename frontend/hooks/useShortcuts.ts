import { useCallback, useLayoutEffect, useRef } from "react";
import { registerShortcuts, type Shortcut, type ShortcutScope } from "@/services/shortcuts";
import { useWhileOnScreen } from "./useWhileOnScreen";

/** Keys that work in a browser while this screen is in front, and are listed under `?`. */
export function useShortcuts(shortcuts: Shortcut[], scope: ShortcutScope = "screen") {
  const latest = useRef(shortcuts);
  useLayoutEffect(() => {
    latest.current = shortcuts;
  });
  useWhileOnScreen(useCallback(() => registerShortcuts(scope, () => latest.current), [scope]));
}
