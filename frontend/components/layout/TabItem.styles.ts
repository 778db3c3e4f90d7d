import { makeStyles } from "@/theme/makeStyles";
import { radius, space, TOUCH_TARGET } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, tones }) => ({
  bottom: { flex: 1, alignItems: "center", gap: space.xxs, paddingVertical: space.sm },
  side: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  sideSelected: { backgroundColor: tones.accent.tint },
  mark: {
    position: "absolute",
    left: 0,
    top: space.md,
    bottom: space.md,
    width: 3,
    borderRadius: radius.round,
    backgroundColor: tones.accent.mark,
  },
  count: {
    minWidth: space.lg + space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: tones.accent.solid,
  },
  sideCount: { marginLeft: "auto" },
  bottomCount: { position: "absolute", top: space.xs, left: "56%" },
  countText: { color: colors.onSolid },
}));
