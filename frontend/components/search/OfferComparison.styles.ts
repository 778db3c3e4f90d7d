import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ summary: { flex: 1.7 } });
