import { makeStyles } from "@/theme/makeStyles";
import { controlHeight, radius, size } from "@/theme/tokens";

export const useStyles = makeStyles(({ tones }) => ({
  avatar: {
    width: controlHeight.sm,
    height: controlHeight.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: tones.accent.tint,
  },
  small: { width: size.marker, height: size.marker },
}));
