import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { isBrowser } from "@/services/platform";
import { useTheme } from "@/theme/useTheme";
import { useStyles } from "./Field.styles";
import { Icon, type IconName } from "./Icon";

export interface InputProps extends Omit<TextInputProps, "style"> {
  icon?: IconName;
  invalid?: boolean;
  /** Inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bare box of a text field. Forms use `TextField`, which adds the label and the error. */
export function Input({ icon, invalid, trailing, onFocus, onBlur, ...rest }: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        invalid && styles.invalid,
        focused && styles.focused,
        rest.readOnly && styles.readOnly,
      ]}
    >
      {icon && (
        <View style={styles.leading}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-invalid={invalid}
        // After Enter, a refused form should still have the focus.
        blurOnSubmit={isBrowser ? false : undefined}
        placeholderTextColor={colors.placeholder}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          rest.multiline && !rest.numberOfLines && styles.tall,
        ]}
        {...rest}
      />
      {trailing}
    </View>
  );
}
