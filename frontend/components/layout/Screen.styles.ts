import { makeStyles } from "@/theme/makeStyles";
import { space, TOUCH_TARGET, typography } from "@/theme/tokens";

/** Centres a control on the title's first line. */
const OVERHANG = (typography.title.lineHeight - TOUCH_TARGET) / 2;

export const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1 },
  column: { width: "100%", alignSelf: "center", gap: space.lg, padding: space.lg },
  wideColumn: { padding: space.xxl },
  openBottom: { paddingBottom: 0, gap: space.md },
  centred: { flexGrow: 1, justifyContent: "center" },
  title: { flex: 1, lineHeight: typography.title.lineHeight },
  indented: { marginLeft: TOUCH_TARGET - space.md + space.xs },
  back: { marginVertical: OVERHANG, marginLeft: -space.md },
  actions: { minHeight: TOUCH_TARGET, marginVertical: OVERHANG },
  hugging: { flexGrow: 0 },
  aboveFooter: { paddingBottom: space.xs },
  inlineFooter: {
    width: "100%",
    alignSelf: "center",
    paddingHorizontal: space.xxl,
    paddingVertical: space.md,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.md,
  },
  stackedFooter: { gap: space.sm },
  pinned: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
