import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { registerShortcuts, type Shortcut } from "@/services/shortcuts";

/** Keys that work in a browser while this screen is in front, and are listed under `?`. */
export function useShortcuts(shortcuts: Shortcut[]) {
  const navigation = use(NavigationContext);
  const offered = useEffectEvent(() => (navigation?.isFocused() === false ? [] : shortcuts));
  const scope = navigation ? "screen" : "app";
  useEffect(() => registerShortcuts(scope, () => offered()), [scope]);
}
