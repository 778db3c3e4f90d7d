import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

const NARROWEST_TERMS = 160;

export const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  terms: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_TERMS },
  price: { marginLeft: "auto" },
});
