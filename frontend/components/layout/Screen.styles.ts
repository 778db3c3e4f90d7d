import { makeStyles } from "@/theme/makeStyles";
import { space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1 },
  column: { width: "100%", alignSelf: "center", gap: space.lg, padding: space.lg },
  wideColumn: { padding: space.xxl },
  openBottom: { paddingBottom: 0, gap: space.md },
  centred: { flexGrow: 1, justifyContent: "center" },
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
