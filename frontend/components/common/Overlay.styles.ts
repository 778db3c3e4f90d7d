import { makeStyles } from "@/theme/makeStyles";

export const useStyles = makeStyles(({ colors }) => ({
  dimmed: { backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: "box-none" },
}));
