import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ tones }) => ({
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: tones.accent.mark,
  },
}));
