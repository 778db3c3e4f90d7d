import {
  checkOutFault,
  MAX_NIGHTS,
  nightCount,
  type StayDates,
} from "@staydesk/domain/catalog/stay";
import { plusDays, type CalendarDate } from "@staydesk/domain/common/dates";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { DateField } from "@/components/common/DateField";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { formatDay } from "@/utils/dates";
import { nightsText } from "@/utils/stayText";

interface RebookDatesProps {
  dates: StayDates;
  /** The hotel's day. */
  today: CalendarDate;
  onChange: (dates: StayDates) => void;
}

export function RebookDates({ dates, today, onChange }: RebookDatesProps) {
  const { t } = useTranslation();
  const { checkIn, checkOut } = dates;
  const fault = checkOutFault(dates);
  const nights = fault ? 1 : nightCount(dates);
  return (
    <Card
      title={t("reservations.rebook.newDates")}
      action={
        !fault && (
          <Text variant="small" tone="muted">
            {nightsText(dates)}
          </Text>
        )
      }
    >
      <Row gap="md" align="flex-start">
        <Column fill>
          <DateField
            label={t("reservations.field.checkIn")}
            value={checkIn}
            min={today}
            format={formatDay}
            onChange={(date) => onChange({ checkIn: date, checkOut: plusDays(date, nights) })}
          />
        </Column>
        <Column fill>
          <DateField
            label={t("reservations.field.checkOut")}
            value={checkOut}
            min={plusDays(checkIn, 1)}
            max={plusDays(checkIn, MAX_NIGHTS)}
            format={formatDay}
            error={fault}
            onChange={(date) => onChange({ checkIn, checkOut: date })}
          />
        </Column>
      </Row>
    </Card>
  );
}
