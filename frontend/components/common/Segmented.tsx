import { View } from "react-native";
import { isBrowser } from "@/services/platform";
import { space } from "@/theme/tokens";
import { arrowChoice } from "@/utils/arrowFocus";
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

/** One choice out of a few, all in view. It is one stop for Tab, and the arrows choose. */
export function Segmented<Value>(props: SegmentedProps<Value>) {
  const { label, field, hint, options, value, onChange, disabled } = props;
  const styles = useStyles();
  const at = Math.max(
    0,
    options.findIndex((option) => option.value === value)
  );
  const control = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, field && styles.tall]}
      {...arrowChoice}
    >
      {options.map((option, index) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.label}
            {...(isBrowser && { tabIndex: index === at ? 0 : -1 })}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            hitSlop={{ top: space.sm, bottom: space.sm }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, field && styles.stretched, checked && styles.checked]}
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
