import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  /** Lets the suggestions float over whatever follows. */
  raised: { zIndex: 1 },
  buttons: { marginTop: space.xs },
  submit: { minWidth: 160 },
});
