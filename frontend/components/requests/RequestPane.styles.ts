import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => {
  const bar = { borderColor: colors.border, backgroundColor: colors.card };
  const padding = { paddingHorizontal: space.lg, paddingVertical: space.md };
  return {
    pane: {
      flex: 1,
      overflow: "hidden",
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.recessed,
    },
    // Large text or a low window must leave room for the rest of the request.
    heading: { ...bar, flexGrow: 0, flexShrink: 0, maxHeight: "45%", borderBottomWidth: 1 },
    headingContent: { ...padding, gap: space.sm },
    content: { padding: space.md },
    footer: { ...bar, ...padding, borderTopWidth: 1 },
  };
});
