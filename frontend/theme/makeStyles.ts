import { StyleSheet, type TextStyle } from "react-native";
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

/**
 * One style for each value of a prop, built when first asked for. A browser turns these into
 * classes, where it would compile an inline object again at every render.
 */
export function stylesBy<Value, Style extends TextStyle>(build: (value: Value) => Style) {
  const built = new Map<Value, Style>();
  return (value: Value | undefined) => {
    if (value === undefined) return undefined;
    if (!built.has(value)) built.set(value, StyleSheet.create({ style: build(value) }).style);
    return built.get(value);
  };
}

export const textColor = stylesBy((color: string) => ({ color }));
export const fillColor = stylesBy((backgroundColor: string) => ({ backgroundColor }));
