import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { StayDates } from "@staydesk/domain/catalog/stay";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { formatAmount, formatMoney } from "@staydesk/domain/common/money";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Divider } from "@/components/common/Card";
import { DetailRow } from "@/components/common/DetailRow";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { useHotelToday } from "@/hooks/useHotelToday";
import { formatDateRange } from "@/utils/dates";
import { boardText, describeCancellation } from "@/utils/stayText";
import { priceMove } from "../priceMove";
import { NARROWEST_SIDE, useStyles } from "./RebookComparison.styles";

type PricedStay = StayDates &
  Pick<Offer, "roomType" | "board" | "supplier" | "freeCancelUntil" | "total" | "currency"> & {
    sellingPrice: string;
  };

interface SideProps {
  side: "before" | "after";
  stay: PricedStay;
  today: CalendarDate;
}

function Side({ side, stay, today }: SideProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { checkIn, checkOut, roomType, board, supplier, total, sellingPrice, currency } = stay;
  const terms = describeCancellation(stay, today);
  return (
    <Column
      gap="sm"
      justify="space-between"
      style={[styles.side, styles[side], { flexBasis: NARROWEST_SIDE * fontScale }]}
    >
      <Column gap="xxs">
        <Text variant="overline" tone={side === "after" ? "accent" : "muted"}>
          {t(`reservations.rebook.${side}`)}
        </Text>
        <Text variant="strong">{formatDateRange(checkIn, checkOut)}</Text>
        <Text variant="small">{roomType}</Text>
        <Text variant="small">{boardText(board)}</Text>
        <Text variant="small">{supplier}</Text>
        <Text variant="small" tone={terms.tone}>
          {terms.text}
        </Text>
      </Column>
      <Column>
        <Text variant="strong" tabular>
          {formatMoney(total, currency)}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {t("reservations.rebook.sellsAt", { price: formatAmount(sellingPrice) })}
        </Text>
      </Column>
    </Column>
  );
}

interface RebookComparisonProps {
  reservation: Reservation;
  replacement: PricedStay;
  /** The current stay is paid in full even though it is cancelled. */
  charged: boolean;
}

/** The two stays side by side, and what the swap costs or saves. */
export function RebookComparison({ reservation, replacement, charged }: RebookComparisonProps) {
  const { t } = useTranslation();
  const { totalPrice, currency } = reservation;
  const today = useHotelToday(reservation.hotel);
  const refund = charged ? "0" : totalPrice;
  // Two currencies are never set against each other.
  const comparable = replacement.currency === currency;
  const move = comparable ? priceMove(refund, replacement.total, currency) : undefined;
  const saves = move?.direction === "down";

  return (
    <>
      <Row wrap align="stretch">
        <Side side="before" stay={{ ...reservation, total: totalPrice }} today={today} />
        <Side side="after" stay={replacement} today={today} />
      </Row>
      <Column gap="sm">
        <DetailRow label={t("reservations.field.charge")}>
          {charged ? formatMoney(totalPrice, currency) : t("reservations.none")}
        </DetailRow>
        {comparable && (
          <>
            <Divider />
            <DetailRow label={t(`reservations.rebook.${saves ? "saving" : "extraCost"}`)}>
              <Text variant="subheading" tabular tone={saves ? "success" : undefined}>
                {move?.difference ?? t("reservations.none")}
              </Text>
            </DetailRow>
          </>
        )}
      </Column>
    </>
  );
}
