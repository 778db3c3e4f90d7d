import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  beside: { width: "29%" },
  card: { flexGrow: 1, gap: space.xxs, paddingVertical: space.md },
  figures: { rowGap: 0 },
});
