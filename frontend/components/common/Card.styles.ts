import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.md },
  fill: { flex: 1 },
  flush: { overflow: "hidden" },
  flushHeading: { paddingHorizontal: space.lg, paddingVertical: space.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
