import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ tones }) => ({
  strip: {
    paddingLeft: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
    backgroundColor: tones.accent.tint,
  },
}));
