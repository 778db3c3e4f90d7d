import type { CalendarDate } from "@staydesk/domain/common/dates";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { deviceToday, formatFullDate } from "@/utils/dates";
import type { DateBounds } from "./Calendar";
import { DatePicker } from "./DatePicker";
import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";

interface DateFieldProps extends FieldProps, DateBounds {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  placeholder?: string;
  format?: (date: CalendarDate) => string;
}

export function DateField(props: DateFieldProps) {
  const { value, onChange, placeholder, format = formatFullDate, min, max, span, ...field } = props;
  const { t } = useTranslation();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);

  function pick(date: CalendarDate) {
    setOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        ref={anchor}
        icon="calendar-outline"
        text={value ? format(value) : undefined}
        placeholder={placeholder ?? t("common.calendar.choose")}
        onPress={() => setOpen(true)}
        {...field}
      />
      {open && (
        <DatePicker
          title={field.label}
          anchor={anchor}
          value={value || (min ?? deviceToday())}
          min={min}
          max={max}
          span={span}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
