import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: "40%" } });
