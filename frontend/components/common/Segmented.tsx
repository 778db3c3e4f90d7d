import { View } from "react-native";
import { space } from "@/theme/tokens";
import { Field } from "./Field";
import type { Option } from "./OptionList";
import { useStyles } from "./Segmented.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedProps<Value> {
  label: string;
  /** Shows the label above, as on a form's other fields. */
  field?: boolean;
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice out of a few, all in view. */
export function Segmented<Value>(props: SegmentedProps<Value>) {
  const { label, field, hint, options, value, onChange, disabled } = props;
  const styles = useStyles();
  const control = (
    <View role="radiogroup" aria-label={label} style={[styles.track, field && styles.tall]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            hitSlop={{ top: space.sm, bottom: space.sm }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            <Text variant="label" tone={checked ? "accent" : "muted"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return field ? (
    <Field label={label} hint={hint}>
      {control}
    </Field>
  ) : (
    control
  );
}
