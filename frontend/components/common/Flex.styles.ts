import { StyleSheet, type ViewStyle } from "react-native";
import { stylesBy } from "@/theme/makeStyles";
import { space, type Space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
});

export const spacing = stylesBy((gap: Space) => ({ gap: space[gap] }));
export const alignment = stylesBy((alignItems: ViewStyle["alignItems"]) => ({ alignItems }));
export const justification = stylesBy((justifyContent: ViewStyle["justifyContent"]) => ({
  justifyContent,
}));
