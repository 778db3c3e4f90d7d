import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", paddingVertical: space.xs },
});
