import { View } from "react-native";
import { fillColor } from "@/theme/makeStyles";
import type { Tone } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { styles } from "./Pill.styles";
import { Text } from "./Text";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or a tag. It cannot be pressed; a `Chip` can. */
export function Pill({ label, tone = "neutral", icon }: PillProps) {
  const { tones } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, fillColor(tones[tone].tint)]}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
