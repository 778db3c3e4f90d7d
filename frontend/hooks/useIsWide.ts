import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { width } from "@/theme/tokens";

function watchWindow(onChange: () => void) {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** True on tablets and desks, or from another `breakpoint` of the theme's widths. */
export const useIsWide = (breakpoint: number = width.wide) =>
  useSyncExternalStore(watchWindow, () => Dimensions.get("window").width >= breakpoint);
