import { StyleSheet } from "react-native";

const ASIDE_WIDTH = 380;

export const styles = StyleSheet.create({ aside: { width: ASIDE_WIDTH } });
