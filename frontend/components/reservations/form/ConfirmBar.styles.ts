import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  total: { flexGrow: 1 },
  buttons: { flexGrow: 1 },
  grow: { flexGrow: 1 },
});
