import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  dot: { position: "absolute", top: space.sm, right: space.sm, pointerEvents: "none" },
});
