import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  // Keeps the pill at its own size, in a row or a column alike.
  hug: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
  },
});
