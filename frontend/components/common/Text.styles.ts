import { StyleSheet, type TextStyle } from "react-native";
import { stylesBy } from "@/theme/makeStyles";
import { typography } from "@/theme/tokens";

export const variants = StyleSheet.create(typography);

export const styles = StyleSheet.create({
  // A word longer than the line breaks, instead of running off the screen.
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  tabular: { fontVariant: ["tabular-nums"] },
});

export const alignment = stylesBy((textAlign: TextStyle["textAlign"]) => ({ textAlign }));
