import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field, type FieldProps } from "./Field";
import { useStyles } from "./Field.styles";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, onChange, ...field }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label } = field;
  return (
    <Field {...field}>
      <View role="group" aria-label={label} style={styles.box}>
        <IconButton
          icon="remove"
          label={t("common.field.decrease", { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={styles.inset}
        />
        <Text variant="strong" align="center" tabular aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          label={t("common.field.increase", { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
          style={styles.inset}
        />
      </View>
    </Field>
  );
}
