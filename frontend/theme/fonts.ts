import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { font } from "./tokens";

/** For expo-font's `useFonts`. */
export const fontAssets = {
  [font.regular]: Inter_400Regular,
  [font.semibold]: Inter_600SemiBold,
  [font.bold]: Inter_700Bold,
  [font.heavy]: Inter_800ExtraBold,
  ...Ionicons.font,
};
