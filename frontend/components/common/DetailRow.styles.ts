import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ label: { maxWidth: "50%" } });
