import { formatMoney } from "@staydesk/domain/common/money";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { formatDateRange } from "@/utils/dates";
import { joined, nightsText } from "@/utils/stayText";
import { ReservationStatusPill } from "../ReservationStatusPill";
import { RowFlag, type RowProps } from "./RowFlag";

export function ReservationCard({ row, showDeadline }: RowProps) {
  const { leadGuest, status, hotel, checkIn, checkOut, totalPrice, currency } = row;
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {leadGuest}
          </Text>
        </Column>
        <ReservationStatusPill status={status} />
      </Row>
      <Text variant="small" numberOfLines={2}>
        {joined(hotel.name, hotel.city)}
      </Text>
      <Row wrap justify="space-between">
        <Text variant="small">{joined(formatDateRange(checkIn, checkOut), nightsText(row))}</Text>
        <Text variant="strong" tabular tone={status === "cancelled" ? "muted" : undefined}>
          {formatMoney(totalPrice, currency)}
        </Text>
      </Row>
      <Row>
        <Column fill>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {joined(row.number, row.clientReference)}
          </Text>
        </Column>
        <RowFlag row={row} showDeadline={showDeadline} />
      </Row>
    </Column>
  );
}
