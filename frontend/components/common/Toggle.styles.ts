import { makeStyles } from "@/theme/makeStyles";
import { iconSize, radius, space, TOUCH_TARGET } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, tones }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.xs,
    padding: space.xs,
    borderRadius: radius.control,
  },
  box: {
    width: iconSize.md,
    height: iconSize.md,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.placeholder,
    borderRadius: radius.mark,
  },
  ticked: { borderColor: tones.accent.solid, backgroundColor: tones.accent.solid },
  track: {
    width: TOUCH_TARGET,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.placeholder,
  },
  on: { alignItems: "flex-end", backgroundColor: tones.accent.solid },
  thumb: {
    width: iconSize.md,
    height: iconSize.md,
    borderRadius: radius.round,
    backgroundColor: colors.onSolid,
  },
}));
