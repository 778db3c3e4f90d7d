import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

/** At normal text size. Larger text puts one side above the other. */
export const NARROWEST_SIDE = 140;

export const useStyles = makeStyles(({ colors, tones }) => ({
  side: { flexGrow: 1, flexShrink: 1, padding: space.md, borderRadius: radius.control },
  before: { backgroundColor: colors.page },
  after: { backgroundColor: tones.accent.tint },
}));
