import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  // A bare button, whose padding must not push the lines apart.
  action: { marginLeft: "auto", marginRight: -space.md, marginVertical: -space.sm },
});
