import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

const NARROWEST_CARD = 220;

export const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.xxs, paddingVertical: space.md },
  inRow: { flexBasis: NARROWEST_CARD },
  figures: { rowGap: 0 },
});
