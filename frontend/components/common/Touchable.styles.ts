import { makeStyles } from "@/theme/makeStyles";
import { opacity } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  // An inset shadow tints any background and follows its corners.
  hovered: { boxShadow: `inset 0 0 0 999px ${colors.hover}` },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.faded },
}));
