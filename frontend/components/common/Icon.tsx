import Ionicons from "@expo/vector-icons/Ionicons";
import type { Tone } from "@/theme/palettes";
import { iconSize } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: Tone;
  color?: string;
}

/** Always decorative: the control or the text beside it carries the name. */
export function Icon({ name, size = "md", tone, color }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={color ?? (tone ? tones[tone].text : colors.muted)}
    />
  );
}
