import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { Chip } from "./Chip";
import type { FieldProps } from "./Field";
import type { IconName } from "./Icon";
import { OptionList, type Option } from "./OptionList";
import { PickerField } from "./PickerField";
import { Popover } from "./Popover";

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Drawn as a chip for a row of filters: it shows `label` until a value is chosen. */
  chip?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Select<Value>(props: SelectProps<Value>) {
  const { options, value, onChange, placeholder, chip, icon, disabled, ...field } = props;
  const { t } = useTranslation();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const { label } = field;
  const text = options.find((option) => option.value === value)?.label;
  const opener = { ref: anchor, icon, disabled, onPress: () => setOpen(true) };
  const isSet = value !== undefined && text !== undefined;

  function pick(picked: Value) {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      {chip ? (
        <Chip
          dropdown
          label={isSet ? text : label}
          aria-label={text ? t("common.field.named", { label, value: text }) : label}
          selected={isSet && value !== options[0]?.value}
          {...opener}
        />
      ) : (
        <PickerField
          text={text}
          placeholder={placeholder ?? t("common.field.choose")}
          {...field}
          {...opener}
        />
      )}
      <Popover open={open} title={label} anchor={anchor} onClose={() => setOpen(false)}>
        <OptionList label={label} options={options} value={value} onPick={pick} />
      </Popover>
    </>
  );
}
