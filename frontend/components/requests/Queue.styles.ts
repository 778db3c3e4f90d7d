import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  assignee: { maxWidth: "40%" },
  list: { width: "37%" },
});
