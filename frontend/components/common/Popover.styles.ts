import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, shadow }) => ({
  panel: {
    position: "absolute",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  content: { padding: space.xs },
}));
