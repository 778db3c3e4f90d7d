import { makeStyles } from "@/theme/makeStyles";
import { radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors, tones }) => ({
  before: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
  after: { padding: space.md, borderRadius: radius.control, backgroundColor: tones.accent.tint },
}));
