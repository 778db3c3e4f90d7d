import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
