import { makeStyles } from "@/theme/makeStyles";
import { controlHeight, opacity, radius, space, typography } from "@/theme/tokens";

const INNER_HEIGHT = controlHeight.md - 2;

/** The box that every kind of field shares. */
export const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: controlHeight.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: tones.accent.mark, boxShadow: `0 0 0 1px ${tones.accent.mark}` },
  invalid: { borderColor: tones.danger.mark },
  readOnly: { opacity: opacity.pressed, backgroundColor: colors.recessed },
  leading: { paddingLeft: space.md },
  inset: { height: INNER_HEIGHT },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: INNER_HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    color: colors.text,
  },
  multiline: { textAlignVertical: "top" },
  tall: { minHeight: 2 * controlHeight.md },
  suffix: { paddingRight: space.md },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: INNER_HEIGHT,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  value: { flex: 1 },
}));
