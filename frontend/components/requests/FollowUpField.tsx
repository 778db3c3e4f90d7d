import type { CalendarDate, Instant } from "@staydesk/domain/common/dates";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DatePicker } from "@/components/common/DatePicker";
import { OptionRow } from "@/components/common/OptionRow";
import { PickerField } from "@/components/common/PickerField";
import { Popover } from "@/components/common/Popover";
import { arrowFocus } from "@/utils/arrowFocus";
import { deviceToday, formatDay } from "@/utils/dates";
import { dayOf, followUpOn, quickFollowUps } from "@/utils/followUps";

interface FollowUpFieldProps {
  value: Instant | null;
  onChange: (followUpAt: Instant | null) => void;
  optional?: boolean;
  disabled?: boolean;
}

export function FollowUpField({ value, onChange, ...field }: FollowUpFieldProps) {
  const { t } = useTranslation();
  const anchor = useRef<View>(null);
  const [shown, setShown] = useState<"choices" | "calendar">();
  const label = t("requests.fields.followUp");
  const today = deviceToday();
  const floating = { title: label, anchor, onClose: () => setShown(undefined) };

  function pick(day: CalendarDate | null) {
    setShown(undefined);
    onChange(day && followUpOn(day));
  }

  return (
    <>
      <PickerField
        ref={anchor}
        label={label}
        icon="alarm-outline"
        text={value ? formatDay(value) : undefined}
        placeholder={t("requests.fields.none")}
        onPress={() => setShown("choices")}
        {...field}
      />
      <Popover open={shown === "choices"} {...floating}>
        <View role="menu" aria-label={label} {...arrowFocus}>
          {quickFollowUps(today).map(({ name, day }) => (
            <OptionRow
              key={name}
              role="menuitem"
              icon="alarm-outline"
              label={t(`requests.followUp.${name}`)}
              detail={formatDay(day)}
              onPress={() => pick(day)}
            />
          ))}
          <OptionRow
            role="menuitem"
            icon="calendar-outline"
            label={t("requests.followUp.pick")}
            onPress={() => setShown("calendar")}
          />
          {value && (
            <OptionRow
              role="menuitem"
              icon="close"
              label={t("requests.followUp.remove")}
              onPress={() => pick(null)}
            />
          )}
        </View>
      </Popover>
      {shown === "calendar" && (
        <DatePicker
          {...floating}
          min={today}
          value={value && dayOf(value) > today ? dayOf(value) : today}
          onPick={pick}
        />
      )}
    </>
  );
}
