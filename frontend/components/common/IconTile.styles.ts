import { StyleSheet } from "react-native";
import { controlHeight, radius } from "@/theme/tokens";

export const styles = StyleSheet.create({
  tile: {
    width: controlHeight.sm,
    height: controlHeight.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  large: { width: controlHeight.lg, height: controlHeight.lg, borderRadius: radius.card },
});
