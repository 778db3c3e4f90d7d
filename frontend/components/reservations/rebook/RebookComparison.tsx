import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { StayDates } from "@staydesk/domain/catalog/stay";
import { formatMoney, toAmount, unitsOf } from "@staydesk/domain/common/money";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/common/Card";
import { DetailRow } from "@/components/common/DetailRow";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { formatDateRange, formatShortDate } from "@/utils/dates";
import { MoneyRow } from "../MoneyRow";
import { roomText } from "../stayText";
import { useStyles } from "./RebookComparison.styles";

type PricedStay = StayDates &
  Pick<Offer, "roomType" | "board" | "supplier" | "freeCancelUntil" | "total" | "currency">;

function Side({ side, stay }: { side: "before" | "after"; stay: PricedStay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { checkIn, checkOut, supplier, freeCancelUntil, total, currency } = stay;
  return (
    <Column fill gap="sm" justify="space-between" style={styles[side]}>
      <Column gap="xxs">
        <Text variant="overline" tone={side === "after" ? "accent" : "muted"}>
          {t(`reservations.rebook.${side}`)}
        </Text>
        <Text variant="strong">{formatDateRange(checkIn, checkOut)}</Text>
        <Text variant="small">{roomText(stay)}</Text>
        <Text variant="small">{supplier}</Text>
        <Text variant="small">
          {freeCancelUntil
            ? t("reservations.freeUntil", { date: formatShortDate(freeCancelUntil) })
            : t("reservations.nonRefundable")}
        </Text>
      </Column>
      <Text variant="strong" tabular>
        {formatMoney(total, currency)}
      </Text>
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
  const refund = charged ? 0 : unitsOf(totalPrice, currency);
  // Two currencies are never set against each other.
  const extra =
    replacement.currency === currency ? unitsOf(replacement.total, currency) - refund : undefined;

  return (
    <>
      <Row align="stretch">
        <Side side="before" stay={{ ...reservation, total: totalPrice }} />
        <Side side="after" stay={replacement} />
      </Row>
      <Column gap="sm">
        <DetailRow label={t("reservations.field.charge")}>
          {charged ? formatMoney(totalPrice, currency) : t("reservations.none")}
        </DetailRow>
        {extra !== undefined && (
          <>
            <Divider />
            <MoneyRow
              variant="subheading"
              tone={extra < 0 ? "success" : undefined}
              label={t(extra < 0 ? "reservations.rebook.saving" : "reservations.rebook.extraCost")}
              amount={toAmount(Math.abs(extra), currency)}
              currency={currency}
            />
          </>
        )}
      </Column>
    </>
  );
}
