import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

/** Whether the surrounding screen is the one in front. What is outside any screen always is. */
export function useOnScreen(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const offFocus = navigation?.addListener("focus", onChange);
      const offBlur = navigation?.addListener("blur", onChange);
      return () => {
        offFocus?.();
        offBlur?.();
      };
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
