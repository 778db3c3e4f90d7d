import { makeStyles } from "@/theme/makeStyles";
import { opacity, radius, size, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  marker: {
    width: size.marker,
    height: size.marker,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  pending: { opacity: opacity.faded },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  spaced: { paddingBottom: space.lg },
}));
