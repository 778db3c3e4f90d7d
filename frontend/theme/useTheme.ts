import { createContext, use } from "react";
import { lightTheme } from "./palettes";

/** Nearly every component reads the theme, so only the app's root listens to the system's scheme. */
export const ThemeContext = createContext(lightTheme);

export const useTheme = () => use(ThemeContext);
