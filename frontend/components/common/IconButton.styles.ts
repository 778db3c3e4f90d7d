import { StyleSheet } from "react-native";
import { radius, TOUCH_TARGET } from "@/theme/tokens";

export const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
});
