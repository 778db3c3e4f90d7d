import { View } from "react-native";
import { fillColor } from "@/theme/makeStyles";
import type { Tone } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { styles } from "./IconTile.styles";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = "accent", large }: IconTileProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, large && styles.large, fillColor(tones[tone].tint)]}>
      <Icon name={icon} tone={tone} size={large ? "lg" : "md"} />
    </View>
  );
}
