import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

const NARROWEST_CARD = 150;

export const useStyles = makeStyles(({ colors, tones }) => ({
  card: {
    flexGrow: 1,
    flexBasis: NARROWEST_CARD,
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.accent.mark, boxShadow: `inset 0 0 0 1px ${tones.accent.mark}` },
}));
