import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  assignee: { marginLeft: "auto", maxWidth: "100%" },
  list: { width: "37%" },
});
