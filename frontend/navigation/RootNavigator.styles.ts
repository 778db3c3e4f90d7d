import { makeStyles } from "@/theme/makeStyles";

export const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
