import { useId, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field, type FieldProps } from "./Field";
import { useStyles } from "./Field.styles";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** A field whose value is picked rather than typed: the face of `Select` and `DateField`. */
export function PickerField(props: PickerFieldProps) {
  const { text, placeholder, icon, onPress, onClear, disabled, ref, ...field } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const noteId = useId();
  const { label, error, hint } = field;
  return (
    <Field {...field} noteId={noteId}>
      <View ref={ref} collapsable={false} style={[styles.box, !!error && styles.invalid]}>
        <Touchable
          aria-label={t("common.field.named", { label, value: text ?? placeholder })}
          aria-describedby={error || hint ? noteId : undefined}
          disabled={disabled}
          onPress={onPress}
          style={styles.opener}
        >
          <Text numberOfLines={2} tone={text ? undefined : "muted"} style={styles.value}>
            {text ?? placeholder}
          </Text>
          {!(onClear && text) && <Icon name={icon ?? "chevron-down"} size="sm" />}
        </Touchable>
        {onClear && !!text && (
          <IconButton
            icon="close-circle"
            label={t("common.field.clear", { label })}
            disabled={disabled}
            onPress={onClear}
            style={styles.inset}
          />
        )}
      </View>
    </Field>
  );
}
