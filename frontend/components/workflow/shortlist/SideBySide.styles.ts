import { StyleSheet } from "react-native";
import { space, width } from "@/theme/tokens";

/** Narrower than a phone, so that the next option shows at the edge. */
const CARD_WIDTH = width.menu + space.xxl;

export const CARD_STEP = CARD_WIDTH + space.md;

export const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg, flexGrow: 0 },
  scrolled: { paddingHorizontal: space.lg, gap: space.md, flexGrow: 1 },
  slide: { width: CARD_WIDTH, flexGrow: 1 },
  half: { flexBasis: "45%", flexGrow: 1, maxWidth: "49%" },
  third: { flexBasis: "30%", flexGrow: 1, maxWidth: "32.5%" },
});
