import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The list scrolls at the screen's edges, with the screen's margins inside it.
  bleed: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  header: { paddingTop: space.xxs, paddingBottom: space.md },
  card: { gap: space.sm, marginBottom: space.sm, paddingVertical: space.md },
  spinner: { padding: space.lg },
});
