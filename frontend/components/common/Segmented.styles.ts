import { makeStyles } from "@/theme/makeStyles";
import { controlHeight, radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, tones }) => ({
  track: {
    flexDirection: "row",
    minHeight: controlHeight.sm,
    maxWidth: "100%",
    padding: space.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  tall: { minHeight: controlHeight.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.control - space.xxs,
  },
  stretched: { paddingHorizontal: space.xs },
  checked: { borderColor: tones.accent.mark, backgroundColor: tones.accent.tint },
}));
