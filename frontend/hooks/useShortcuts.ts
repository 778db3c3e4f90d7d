import { useEffect, useEffectEvent } from "react";
import { registerShortcuts, type Shortcut, type ShortcutScope } from "@/services/shortcuts";
import { useOnScreen } from "./useOnScreen";

/** Keys that work in a browser while this screen is in front, and are listed under `?`. */
export function useShortcuts(shortcuts: Shortcut[], scope: ShortcutScope = "screen") {
  const onScreen = useOnScreen();
  const latest = useEffectEvent(() => shortcuts);
  useEffect(
    () => (onScreen ? registerShortcuts(scope, () => latest()) : undefined),
    [onScreen, scope]
  );
}
