import { useRef, useState, type ComponentType, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { useStyles as useChipStyles } from "@/components/common/Chip.styles";
import { Icon, type IconName } from "@/components/common/Icon";
import { OptionList, type Option } from "@/components/common/OptionList";
import { Popover } from "@/components/common/Popover";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { useShortcuts } from "@/hooks/useShortcuts";
import type { Tone } from "@/theme/palettes";
import { space } from "@/theme/tokens";
import { styles } from "./PropertyChip.styles";

export interface ValuePickerProps<Value> {
  title: string;
  anchor: RefObject<View | null>;
  value: Value;
  options?: Option<Value>[];
  onChange: (value: Value) => void;
  onClose: () => void;
}

function OptionPicker<Value>({
  options = [],
  value,
  onChange,
  ...popover
}: ValuePickerProps<Value>) {
  function pick(picked: Value) {
    popover.onClose();
    if (picked !== value) onChange(picked);
  }
  return (
    <Popover open {...popover}>
      <OptionList label={popover.title} options={options} value={value} onPick={pick} />
    </Popover>
  );
}

interface PropertyChipProps<Value> extends Pick<
  ValuePickerProps<Value>,
  "value" | "options" | "onChange"
> {
  label: string;
  text: string;
  icon: IconName;
  tone?: Tone;
  /** The key that opens it. */
  shortcut: string;
  disabled: boolean;
  /** For a value that is not one of `options`. */
  picker?: ComponentType<ValuePickerProps<Value>>;
}

/** One of a request's properties, which a press or a key opens for changing. */
export function PropertyChip<Value>(props: PropertyChipProps<Value>) {
  const { label, text, icon, tone = "neutral", shortcut, disabled, picker, ...choice } = props;
  const Picker = picker ?? OptionPicker<Value>;
  const { t } = useTranslation();
  const { chip } = useChipStyles();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  useShortcuts(disabled ? [] : [{ keys: [shortcut], label, run: () => setOpen(true) }]);

  return (
    <>
      <Touchable
        ref={anchor}
        aria-label={t("common.field.named", { label, value: text })}
        aria-expanded={open}
        disabled={disabled}
        hitSlop={space.xs}
        onPress={() => setOpen(true)}
        style={[chip, styles.shrinks]}
      >
        <Icon name={icon} size="sm" tone={tone} />
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.shrinks}>
          {text}
        </Text>
        {!disabled && <Icon name="chevron-down" size="xs" />}
      </Touchable>
      {open && <Picker {...choice} title={label} anchor={anchor} onClose={() => setOpen(false)} />}
    </>
  );
}
