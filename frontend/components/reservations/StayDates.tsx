import type { StayDates as Dates } from "@staydesk/domain/catalog/stay";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { formatFullDate } from "@/utils/dates";
import { useStyles } from "./StayDates.styles";

/** Check-in and check-out side by side, with their weekdays, as an agent reads them back. */
export function StayDates(dates: Dates) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap align="flex-start" style={styles.band}>
      {(["checkIn", "checkOut"] as const).map((end) => (
        <Column key={end} style={styles.end}>
          <Text variant="caption" tone="muted">
            {t(`reservations.field.${end}`)}
          </Text>
          <Text variant="strong">{formatFullDate(dates[end])}</Text>
        </Column>
      ))}
    </Row>
  );
}
