import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ box: { width: "100%" } });
