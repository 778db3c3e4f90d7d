import { StyleSheet } from "react-native";
import { space, width } from "@/theme/tokens";

export const styles = StyleSheet.create({
  state: {
    alignSelf: "center",
    width: "100%",
    maxWidth: width.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
});
