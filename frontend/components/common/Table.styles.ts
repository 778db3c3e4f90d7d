import { StyleSheet } from "react-native";
import { makeStyles, stylesBy } from "@/theme/makeStyles";
import { controlHeight, radius, space } from "@/theme/tokens";

export const useStyles = makeStyles(({ colors }) => ({
  table: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingHorizontal: space.lg },
  header: { minHeight: controlHeight.sm, backgroundColor: colors.recessed },
  body: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.border },
  sorter: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: controlHeight.sm,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
  },
}));

export const fixedCell = stylesBy((width: number) => ({ width }));
export const sharingCell = stylesBy((flex: number) => ({ flex }));
export const cells = StyleSheet.create({
  fit: { maxWidth: "50%" },
  top: { alignSelf: "flex-start" },
  right: { alignItems: "flex-end" },
});
