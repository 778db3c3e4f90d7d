import { makeStyles } from "@/theme/makeStyles";
import { radius, space, TOUCH_TARGET } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, tones }) => ({
  calendar: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingVertical: space.xs },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.control,
  },
  today: { borderColor: colors.controlBorder },
  inSpan: { backgroundColor: tones.accent.tint },
  picked: { borderColor: tones.accent.solid, backgroundColor: tones.accent.solid },
  onPicked: { color: colors.onSolid },
}));
