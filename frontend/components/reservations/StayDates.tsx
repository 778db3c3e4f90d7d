import type { StayDates as Dates } from "@staydesk/domain/catalog/stay";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { formatFullDate } from "@/utils/dates";
import { useStyles } from "./StayDates.styles";

/** Check-in and check-out side by side, with their weekdays, as an agent reads them back. */
export function StayDates({ checkIn, checkOut }: Dates) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.band}>
      <Column fill>
        <Text variant="caption" tone="muted">
          {t("reservations.field.checkIn")}
        </Text>
        <Text variant="strong">{formatFullDate(checkIn)}</Text>
      </Column>
      <Icon name="arrow-forward" size="sm" />
      <Column fill align="flex-end">
        <Text variant="caption" tone="muted">
          {t("reservations.field.checkOut")}
        </Text>
        <Text variant="strong" align="right">
          {formatFullDate(checkOut)}
        </Text>
      </Column>
    </Row>
  );
}
