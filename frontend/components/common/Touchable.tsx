import type { Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { keyProps } from "@/utils/keyProps";
import { useStyles } from "./Touchable.styles";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The one surface that answers hover and press. The focus ring is in public/index.html. */
export function Touchable({ role = "button", style, onPress, ...rest }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      // Browsers press only real buttons with the space bar.
      {...(role !== "button" && !rest.disabled && keyProps({ " ": onPress }))}
      style={({ hovered, pressed }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
