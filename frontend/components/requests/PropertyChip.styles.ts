import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ shrinks: { flexShrink: 1, maxWidth: "100%" } });
