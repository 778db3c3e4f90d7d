import {
  MAX_ADULTS,
  MAX_ROOMS,
  nightCount,
  type Party,
  type StayDates,
} from "@staydesk/domain/catalog/stay";
import { plusDays, type CalendarDate } from "@staydesk/domain/common/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/common/DateField";
import { Column, Row } from "@/components/common/Flex";
import { Stepper } from "@/components/common/Stepper";
import { deviceToday, formatDay } from "@/utils/dates";
import { hasValidDates, stayFaults } from "./stayFaults";

interface FieldsProps<Value> {
  value: Value;
  onChange: (changes: Partial<Value>) => void;
}

export function DateFields({ value, onChange }: FieldsProps<StayDates>) {
  const { t } = useTranslation();
  const [checkOutPicked, setCheckOutPicked] = useState(false);
  const faults = stayFaults(value);
  const nights = nightCount(value);
  const shared = {
    min: deviceToday(),
    span: [value.checkIn, value.checkOut] satisfies [CalendarDate, CalendarDate],
    format: formatDay,
  };

  // Check-out follows, keeping the stay's length, unless the user picked one that still fits.
  function pickCheckIn(checkIn: CalendarDate) {
    const stays = faults.checkOut || (checkOutPicked && hasValidDates({ ...value, checkIn }));
    onChange(stays ? { checkIn } : { checkIn, checkOut: plusDays(checkIn, nights) });
  }

  function pickCheckOut(checkOut: CalendarDate) {
    setCheckOutPicked(true);
    onChange({ checkOut });
  }

  return (
    <Row gap="md" align="flex-start">
      <Column fill>
        <DateField
          label={t("search.form.checkIn")}
          value={value.checkIn}
          error={faults.checkIn}
          onChange={pickCheckIn}
          {...shared}
        />
      </Column>
      <Column fill>
        <DateField
          label={t("search.form.checkOut")}
          value={value.checkOut}
          hint={t("common.nights", { count: nights })}
          error={faults.checkOut}
          onChange={pickCheckOut}
          {...shared}
        />
      </Column>
    </Row>
  );
}

export function PartyFields({ value, onChange }: FieldsProps<Party>) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-end">
      <Column fill>
        <Stepper
          label={t("search.form.rooms")}
          value={value.rooms}
          min={1}
          max={MAX_ROOMS}
          onChange={(rooms) => onChange({ rooms })}
        />
      </Column>
      <Column fill>
        <Stepper
          label={t("search.form.adults")}
          value={value.adults}
          min={1}
          max={MAX_ADULTS}
          onChange={(adults) => onChange({ adults })}
        />
      </Column>
    </Row>
  );
}
