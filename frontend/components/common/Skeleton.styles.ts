import { makeStyles } from "@/theme/makeStyles";
import { radius } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  bar: { borderRadius: radius.mark, backgroundColor: colors.skeleton },
}));
