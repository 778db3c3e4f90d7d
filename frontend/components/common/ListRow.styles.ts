import { StyleSheet } from "react-native";
import { controlHeight, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: controlHeight.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
