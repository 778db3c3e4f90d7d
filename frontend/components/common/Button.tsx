import { ActivityIndicator } from "react-native";
import { haptics } from "@/services/haptics";
import { fillColor, textColor } from "@/theme/makeStyles";
import type { Tone } from "@/theme/palettes";
import { controlHeight, TOUCH_TARGET } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { useStyles } from "./Button.styles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** One filled button per view, placed last: it creates or commits. */
  weight?: "filled" | "outlined" | "bare";
  tone?: Tone;
  size?: keyof typeof controlHeight;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  weight = "outlined",
  tone = weight === "outlined" ? "neutral" : "accent",
  size = "md",
  icon,
  busy = false,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const filled = weight === "filled";
  const color = filled ? colors.onSolid : tones[tone].text;

  // A busy button ignores presses but is not disabled, which would drop the keyboard's focus.
  function press() {
    if (busy) return;
    haptics.press();
    onPress();
  }

  return (
    <Touchable
      aria-busy={busy}
      onPress={press}
      hitSlop={Math.max(0, (TOUCH_TARGET - controlHeight[size]) / 2)}
      style={[
        styles.button,
        styles[size],
        weight === "outlined" && styles.outlined,
        filled && fillColor(tones[tone].solid),
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {!busy && icon && <Icon name={icon} size={size === "sm" ? "sm" : "md"} color={color} />}
      <Text variant={size === "sm" ? "label" : "strong"} align="center" style={textColor(color)}>
        {label}
      </Text>
    </Touchable>
  );
}
