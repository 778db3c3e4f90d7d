import { useColorScheme } from "react-native";
import { darkTheme, lightTheme, type Theme } from "./palettes";

export const useTheme = (): Theme => (useColorScheme() === "dark" ? darkTheme : lightTheme);
