import { StyleSheet, type TextStyle } from "react-native";
import { stylesBy } from "@/theme/makeStyles";
import { typography } from "@/theme/tokens";

export const variants = StyleSheet.create(typography);

export const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
});

export const alignment = stylesBy((textAlign: TextStyle["textAlign"]) => ({ textAlign }));
