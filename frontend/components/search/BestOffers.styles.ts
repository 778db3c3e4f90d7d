import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

const NARROWEST_CARD = 220;

export const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: NARROWEST_CARD, gap: space.xxs, paddingVertical: space.md },
  figures: { rowGap: 0 },
});
