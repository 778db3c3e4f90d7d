import { makeStyles } from "@/theme/makeStyles";
import { controlHeight, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: controlHeight.md,
    paddingHorizontal: space.lg,
  },
  wideBar: { minHeight: controlHeight.lg, paddingHorizontal: space.xxl },
}));
