import { makeStyles } from "@/theme/makeStyles";
import { space, width } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  bottomBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bottomItems: { flexDirection: "row" },
  sidebar: {
    width: width.sidebar,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: { padding: space.xl },
  sideItems: { flex: 1, gap: space.xxs, paddingHorizontal: space.md },
  user: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
