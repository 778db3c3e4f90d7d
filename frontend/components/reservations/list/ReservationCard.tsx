import { formatMoney } from "@staydesk/domain/common/money";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { formatDateRange } from "@/utils/dates";
import { ReservationStatusPill } from "../ReservationStatusPill";
import { joined, nightsText } from "../stayText";
import { RowFlag } from "./RowFlag";

interface ReservationCardProps {
  row: ReservationSummary;
  showDeadline: boolean;
}

export function ReservationCard({ row, showDeadline }: ReservationCardProps) {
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
