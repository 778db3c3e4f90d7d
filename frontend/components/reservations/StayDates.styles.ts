import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  band: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));
