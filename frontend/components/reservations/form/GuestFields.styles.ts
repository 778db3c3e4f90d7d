import { StyleSheet } from "react-native";
import { space, typography } from "@/theme/tokens";

export const styles = StyleSheet.create({
  add: { alignSelf: "flex-start", marginLeft: -space.md, marginBottom: -space.sm },
  // Level with the box, beneath the field's label.
  remove: { marginTop: typography.label.lineHeight + space.xs, marginRight: -space.sm },
});
