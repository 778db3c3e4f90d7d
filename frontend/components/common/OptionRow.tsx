import type { Tone } from "@/theme/palettes";
import { Column } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { useStyles } from "./OptionRow.styles";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface OptionRowProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  checked?: boolean;
  /** Where the arrow keys stand while the focus stays in a text field. */
  highlighted?: boolean;
}

/** One line of a menu, a list of choices or a list of suggestions. */
export function OptionRow(props: OptionRowProps) {
  const { label, detail, icon, tone, checked, highlighted, ...rest } = props;
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, highlighted && styles.highlighted]} {...rest}>
      {icon && <Icon name={icon} tone={tone} />}
      <Column fill>
        <Text variant={checked ? "strong" : "body"} tone={checked ? "accent" : tone}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {checked && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );
}
