import type { CalendarDate, Instant } from "@staydesk/domain/common/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DatePicker } from "@/components/common/DatePicker";
import { OptionRow } from "@/components/common/OptionRow";
import { Popover } from "@/components/common/Popover";
import { useNow } from "@/hooks/useNow";
import { arrowFocus } from "@/utils/arrowFocus";
import { formatDay } from "@/utils/dates";
import { dayOf, followUpOn, quickFollowUps } from "@/utils/followUps";
import type { ValuePickerProps } from "./PropertyChip";

/** The quick choices, and behind them a calendar. */
export function FollowUpPicker({ value, onChange, ...floating }: ValuePickerProps<Instant | null>) {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const [onCalendar, setOnCalendar] = useState(false);

  function pick(day: CalendarDate | null) {
    floating.onClose();
    onChange(day && followUpOn(day));
  }

  if (onCalendar) {
    const day = value && dayOf(value) > today ? dayOf(value) : today;
    return <DatePicker {...floating} min={today} value={day} onPick={pick} />;
  }
  return (
    <Popover open {...floating}>
      <View role="menu" aria-label={floating.title} {...arrowFocus}>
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
          onPress={() => setOnCalendar(true)}
        />
        {value && (
          <OptionRow
            role="menuitem"
            icon="close"
            label={t("requests.followUp.none")}
            onPress={() => pick(null)}
          />
        )}
      </View>
    </Popover>
  );
}
