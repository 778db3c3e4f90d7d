import { StyleSheet } from "react-native";
import { width } from "@/theme/tokens";

/** Four cards wrap two by two, never three and one. */
export const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: width.form / 3 },
});
