import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => {
  const bar = {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };
  return {
    pane: {
      flex: 1,
      overflow: "hidden",
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.recessed,
    },
    heading: { ...bar, borderBottomWidth: 1 },
    content: { gap: space.md, padding: space.md },
    footer: { ...bar, borderTopWidth: 1 },
  };
});
