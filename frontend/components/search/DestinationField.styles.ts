import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, shadow }) => ({
  list: {
    marginTop: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  floating: { position: "absolute", top: "100%", left: 0, right: 0, boxShadow: shadow },
}));
