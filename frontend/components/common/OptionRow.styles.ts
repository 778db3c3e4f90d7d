import { makeStyles } from "@/theme/makeStyles";
import { radius, space, TOUCH_TARGET } from "@/theme/tokens";

export const useStyles = makeStyles(({ tones }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.control,
  },
  highlighted: { backgroundColor: tones.accent.tint },
}));
