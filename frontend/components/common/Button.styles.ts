import { makeStyles } from "@/theme/makeStyles";
import { controlHeight, radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  sm: { minHeight: controlHeight.sm, paddingHorizontal: space.md },
  md: { minHeight: controlHeight.md, paddingHorizontal: space.lg },
  lg: { minHeight: controlHeight.lg, paddingHorizontal: space.xl },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.card },
}));
