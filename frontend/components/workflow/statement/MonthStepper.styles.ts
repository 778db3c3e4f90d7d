import { StyleSheet } from "react-native";

/** As wide as the longest month, so that the arrows stay under the finger. */
const MONTH_WIDTH = 150;

export const styles = StyleSheet.create({ month: { minWidth: MONTH_WIDTH } });
