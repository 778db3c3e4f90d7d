import { makeStyles } from "@/theme/makeStyles";
import { radius, space, width } from "@/theme/tokens";

export const useStyles = makeStyles(({ shadow }) => ({
  host: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  card: {
    width: "100%",
    maxWidth: width.dialog,
    marginTop: space.sm,
    borderRadius: radius.card,
    boxShadow: shadow,
  },
}));
