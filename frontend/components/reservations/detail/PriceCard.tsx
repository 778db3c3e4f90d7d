import { amountDifference, formatAmount, unitsOf } from "@staydesk/domain/common/money";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card, Divider } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { formatDay } from "@/utils/dates";
import { MoneyRow } from "../MoneyRow";

const NIGHTS_IN_VIEW = 7;

export function PriceCard({ reservation }: { reservation: Reservation }) {
  const { nights, rooms, totalPrice, sellingPrice, cancellationCharge, currency, status } =
    reservation;
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const margin = amountDifference(sellingPrice, totalPrice, currency);

  return (
    <Card title={t("reservations.detail.price")}>
      <Column gap="xs">
        <Text variant="overline" tone="muted">
          {t("reservations.detail.nightly", { currency })}
        </Text>
        {(expanded ? nights : nights.slice(0, NIGHTS_IN_VIEW)).map(({ date, rate }) => (
          <Row key={date} justify="space-between">
            <Text variant="small" tone="muted">
              {formatDay(date)}
            </Text>
            <Text variant="small" tabular>
              {rooms > 1
                ? t("reservations.detail.timesRooms", { rooms, rate: formatAmount(rate) })
                : formatAmount(rate)}
            </Text>
          </Row>
        ))}
        {nights.length > NIGHTS_IN_VIEW && (
          <Button
            weight="bare"
            size="sm"
            aria-expanded={expanded}
            label={
              expanded
                ? t("reservations.detail.fewerNights")
                : t("reservations.detail.allNights", { count: nights.length })
            }
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </Column>
      <Divider />
      <Column gap="sm">
        <MoneyRow
          label={t("reservations.field.net")}
          amount={totalPrice}
          currency={currency}
          variant="subheading"
          tone={status === "cancelled" ? "muted" : undefined}
        />
        <MoneyRow
          label={t("reservations.field.sellingPrice")}
          amount={sellingPrice}
          currency={currency}
        />
        {status === "cancelled" ? (
          cancellationCharge && (
            <MoneyRow
              label={t("reservations.field.charge")}
              amount={cancellationCharge}
              currency={currency}
            />
          )
        ) : (
          <MoneyRow
            label={t("reservations.field.margin")}
            amount={margin}
            currency={currency}
            tone={unitsOf(margin, currency) < 0 ? "danger" : undefined}
          />
        )}
      </Column>
    </Card>
  );
}
