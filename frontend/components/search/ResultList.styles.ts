import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const STARS_COLUMN = 72;

/** With less room than this for the name, as under large text, the price moves below it. */
const NARROWEST_NAME = 140;

export const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_NAME },
  tight: { rowGap: space.xxs },
  folded: { marginTop: space.xs },
});
