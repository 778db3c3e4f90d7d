import { makeStyles } from "@/theme/makeStyles";
import { controlHeight, radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs + space.xxs,
    minHeight: controlHeight.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.accent.mark, backgroundColor: tones.accent.tint },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  scrolled: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
}));
