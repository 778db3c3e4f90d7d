import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ cell: { alignSelf: "stretch" } });
