import { makeStyles } from "@/theme/makeStyles";
import { controlHeight, space } from "@/theme/tokens";

/** With less room than this, as under large text, what follows the name gets its own line. */
const NARROWEST_NAME = 160;

export const useStyles = makeStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    alignContent: "center",
    flexWrap: "wrap",
    columnGap: space.sm,
    minHeight: controlHeight.md,
    paddingHorizontal: space.lg,
  },
  company: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_NAME },
  wideBar: { minHeight: controlHeight.lg, paddingHorizontal: space.xxl },
}));
