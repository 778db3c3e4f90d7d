import { StyleSheet } from "react-native";
import { stylesBy } from "@/theme/makeStyles";
import { space, TOUCH_TARGET, typography } from "@/theme/tokens";

/** Centres a control on the title's first line. */
const OVERHANG = (typography.title.lineHeight - TOUCH_TARGET) / 2;

export const styles = StyleSheet.create({
  title: { flex: 1 },
  indented: { marginLeft: TOUCH_TARGET - space.md + space.xs },
  back: { marginVertical: OVERHANG, marginLeft: -space.md },
  actions: { minHeight: TOUCH_TARGET, marginVertical: OVERHANG },
});

/** Centres a smaller title where the largest would be. */
export const onFirstLine = stylesBy((variant: "title" | "heading" | "subheading") => ({
  paddingVertical: (typography.title.lineHeight - typography[variant].lineHeight) / 2,
}));
