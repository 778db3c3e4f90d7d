import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, type EffectCallback } from "react";

/**
 * Runs a memoised effect while the surrounding screen is in front, and renders nothing again when
 * that changes. Unlike `useFocusEffect`, it also works outside any screen, where it always runs.
 */
export function useWhileOnScreen(effect: EffectCallback) {
  const navigation = use(NavigationContext);
  useEffect(() => {
    let running: { stop: ReturnType<EffectCallback> } | undefined;
    function start() {
      if (navigation?.isFocused() ?? true) running ??= { stop: effect() };
    }
    function stop() {
      running?.stop?.();
      running = undefined;
    }
    start();
    const ends = [
      navigation?.addListener("focus", start),
      navigation?.addListener("blur", stop),
      stop,
    ];
    return () => ends.forEach((end) => end?.());
  }, [navigation, effect]);
}
