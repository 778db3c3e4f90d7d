import { useRef, useState, type ComponentType, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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
  /** Its value stays as legible as ever, which a disabled button's would not. */
  readOnly: boolean;
  /** For a value that is not one of `options`. */
  picker?: ComponentType<ValuePickerProps<Value>>;
}

/** One of a request's properties, which a press or a key opens for changing. */
export function PropertyChip<Value>(props: PropertyChipProps<Value>) {
  const { label, text, icon, tone = "neutral", shortcut, readOnly, picker, ...choice } = props;
  const Picker = picker ?? OptionPicker<Value>;
  const { t } = useTranslation();
  const { chip } = useChipStyles();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  useShortcuts(readOnly ? [] : [{ keys: [shortcut], label, run: () => setOpen(true) }]);

  const frame = {
    "aria-label": t("common.field.named", { label, value: text }),
    style: [chip, styles.shrinks],
  };
  const face = (
    <>
      <Icon name={icon} size="sm" tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.shrinks}>
        {text}
      </Text>
    </>
  );

  if (readOnly) {
    return (
      <View accessible role="group" {...frame}>
        {face}
      </View>
    );
  }
  return (
    <>
      <Touchable
        ref={anchor}
        aria-expanded={open}
        hitSlop={space.xs}
        onPress={() => setOpen(true)}
        {...frame}
      >
        {face}
        <Icon name="chevron-down" size="xs" />
      </Touchable>
      {open && <Picker {...choice} title={label} anchor={anchor} onClose={() => setOpen(false)} />}
    </>
  );
}
