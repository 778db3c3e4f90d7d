import { StyleSheet } from "react-native";
import { controlHeight, space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // It takes the spare height, so that prices and terms line up across the cards.
  heading: { flexGrow: 1 },
  marks: { minHeight: space.xxl, alignContent: "center" },
  remove: { marginVertical: -space.md, marginRight: -space.md },
  facts: { paddingVertical: space.xs },
  action: { flex: 1 },
  noActions: { minHeight: controlHeight.md },
});
