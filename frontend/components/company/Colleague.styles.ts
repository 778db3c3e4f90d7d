import { StyleSheet } from "react-native";

// A table's cell would otherwise let a long name run over the next column.
export const styles = StyleSheet.create({ name: { alignSelf: "stretch" } });
