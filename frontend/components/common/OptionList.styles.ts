import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  filter: { padding: space.sm },
  note: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
