import { StyleSheet } from "react-native";
import { width } from "@/theme/tokens";

export const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: width.calendar },
});
