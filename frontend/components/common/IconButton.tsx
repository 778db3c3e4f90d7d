import type { Tone } from "@/theme/palettes";
import { Icon, type IconName } from "./Icon";
import { styles } from "./IconButton.styles";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Not shown, but read out. */
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = "neutral", style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
