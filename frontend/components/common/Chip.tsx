import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { space } from "@/theme/tokens";
import { useStyles } from "./Chip.styles";
import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** Makes it a checkbox, unless `role` says radio. Left out, it is a plain button. */
  selected?: boolean;
  icon?: IconName;
  count?: number;
  /** Opens a list of choices. */
  dropdown?: boolean;
}

export function Chip({ label, selected, icon, count, dropdown, style, ...rest }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? "accent" : "neutral";
  const checkable = selected !== undefined && !dropdown;
  const leadingIcon = checkable && selected && !rest.role ? "checkmark" : icon;
  return (
    <Touchable
      {...(checkable && { role: "checkbox", "aria-checked": selected })}
      hitSlop={space.xs}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {leadingIcon && <Icon name={leadingIcon} size="sm" tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" tone={selected ? "accent" : "muted"} tabular>
          {count}
        </Text>
      )}
      {dropdown && <Icon name="chevron-down" size="xs" tone={tone} />}
    </Touchable>
  );
}

/** A line of chips: it wraps when wide, and scrolls to the screen's edges when narrow. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (useIsWide()) return <Row wrap>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}
