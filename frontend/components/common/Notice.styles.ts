import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/tokens";

/** With less room than this for the words, the action moves to a line of its own. */
const NARROWEST_CONTENT = 200;

export const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: 0 },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_CONTENT },
  words: { paddingTop: 1 },
  dismiss: { marginVertical: -space.md, marginRight: -space.md },
});
