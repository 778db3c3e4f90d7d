import { View } from "react-native";
import { useTheme } from "@/theme/useTheme";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useStyles } from "./Toggle.styles";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function ToggleRow(props: ToggleProps & { role: "checkbox" | "switch" }) {
  const { role, label, hint, value, onChange, disabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === "checkbox" && (
        <View style={[styles.box, value && styles.ticked]}>
          {value && <Icon name="checkmark" size="sm" color={colors.onSolid} />}
        </View>
      )}
      <Column fill>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      {role === "switch" && (
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

/** For a choice that a form submits. */
export const Checkbox = (props: ToggleProps) => <ToggleRow role="checkbox" {...props} />;

/** For a setting that takes effect at once. */
export const Switch = (props: ToggleProps) => <ToggleRow role="switch" {...props} />;
