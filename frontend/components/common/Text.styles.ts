import { StyleSheet } from "react-native";
import { typography } from "@/theme/tokens";

export const variants = StyleSheet.create(typography);

export const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
});
