import { makeStyles } from "@/theme/makeStyles";
import { radius, space, width } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, shadow }) => ({
  centred: { alignItems: "center", justifyContent: "center", padding: space.xxxl },
  atBottom: { justifyContent: "flex-end", paddingTop: space.xxl },
  panel: {
    flexShrink: 1,
    width: "100%",
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  card: {
    maxWidth: width.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.dialog,
  },
  roomy: { maxWidth: width.roomyDialog },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.xl,
  },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
  flushBody: { paddingHorizontal: space.xs, paddingBottom: space.md },
  actions: { gap: space.sm, padding: space.xl, paddingTop: 0 },
  actionRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
}));
