import { StyleSheet } from "react-native";
import type { Theme } from "./palettes";
import { useTheme } from "./useTheme";

/** Returns a hook that gives the styles for the current scheme, built once for each. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
) {
  const sheets: Partial<Record<Theme["scheme"], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
