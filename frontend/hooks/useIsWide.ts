import { useWindowDimensions } from "react-native";
import { width } from "@/theme/tokens";

/** True on tablets and desks, or from another `breakpoint` of the theme's widths. */
export const useIsWide = (breakpoint: number = width.wide) =>
  useWindowDimensions().width >= breakpoint;
