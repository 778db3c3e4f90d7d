import { makeStyles } from "@/theme/makeStyles";

export const useStyles = makeStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
