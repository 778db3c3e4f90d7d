import { makeStyles } from "@/theme/makeStyles";
import { radius, space, width } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, shadow }) => ({
  host: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: width.dialog,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));
