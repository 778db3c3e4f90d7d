import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  figure: { minWidth: "22%" },
});
