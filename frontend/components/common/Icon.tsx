import Ionicons from "@expo/vector-icons/Ionicons";
import { Text } from "react-native";
import { stylesBy, textColor } from "@/theme/makeStyles";
import type { Tone } from "@/theme/palettes";
import { iconSize } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: Tone;
  color?: string;
  /** Draws it several times in a line, as for a hotel's stars. */
  times?: number;
}

const glyphOf = (name: IconName) => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

const sized = stylesBy((fontSize: number) => ({ fontSize, fontFamily: Ionicons.getFontFamily() }));

/**
 * Always decorative: the control or the text beside it carries the name. The app loads the icon
 * font at its start, so a glyph needs only a text, and none of the loading of `<Ionicons>`.
 */
export function Icon({ name, size = "md", tone, color, times = 1 }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[sized(iconSize[size]), textColor(color ?? (tone ? tones[tone].text : colors.muted))]}
    >
      {glyphOf(name).repeat(times)}
    </Text>
  );
}
