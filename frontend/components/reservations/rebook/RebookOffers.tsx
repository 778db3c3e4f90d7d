import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { StayDates } from "@staydesk/domain/catalog/stay";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { formatMoney } from "@staydesk/domain/common/money";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { RoomsLeft, SelectOfferButton } from "@/components/search/OfferCells";
import { OfferTerms } from "@/components/search/OfferTerms";
import { priceMove } from "../priceMove";
import { styles } from "./RebookOffers.styles";

interface Choice {
  reservation: Reservation;
  dates: StayDates;
  /** The hotel's day. */
  today: CalendarDate;
  /** The current total is lost on cancelling, so a difference from it would mislead. */
  charged: boolean;
  onPick: (offer: Offer) => void;
}

function OfferRow({
  offer,
  reservation,
  dates,
  today,
  charged,
  onPick,
}: Choice & { offer: Offer }) {
  const { t } = useTranslation();
  const { totalPrice, currency } = reservation;
  const move = offer.currency === currency && priceMove(totalPrice, offer.total, currency);
  const isCurrent =
    offer.id === reservation.offerId &&
    dates.checkIn === reservation.checkIn &&
    dates.checkOut === reservation.checkOut &&
    offer.freeCancelUntil === reservation.freeCancelUntil &&
    !move;

  return (
    <Row wrap align="flex-start" style={styles.row}>
      <Column gap="xs" style={styles.terms}>
        <Text variant="strong">{offer.supplier}</Text>
        <OfferTerms offer={offer} today={today} />
        <RoomsLeft offer={offer} />
      </Column>
      <Column gap="sm" align="flex-end" style={styles.price}>
        <Column align="flex-end">
          <Text variant="price" tabular>
            {formatMoney(offer.total, offer.currency)}
          </Text>
          {move && !charged && (
            <Text variant="caption" tabular tone={move.direction === "up" ? "muted" : "success"}>
              {t(`reservations.priceMove.${move.direction}`, move)}
            </Text>
          )}
        </Column>
        {isCurrent ? (
          <Pill label={t("reservations.rebook.before")} />
        ) : (
          <SelectOfferButton offer={offer} onPress={() => onPick(offer)} />
        )}
      </Column>
    </Row>
  );
}

/** What could replace a reservation, like for like first, each set against what it costs now. */
export function RebookOffers({ offers, ...choice }: Choice & { offers: Offer[] }) {
  const { t } = useTranslation();
  const { roomType, board } = choice.reservation;
  const groupOf = (offer: Offer) =>
    offer.roomType === roomType && offer.board === board ? "sameRoom" : "otherRooms";

  return (["sameRoom", "otherRooms"] as const).map((group) => {
    const members = offers.filter((offer) => groupOf(offer) === group);
    return (
      members.length > 0 && (
        <Card key={group} flush title={t(`reservations.rebook.${group}`)}>
          {members.map((offer) => (
            <OfferRow key={offer.id} offer={offer} {...choice} />
          ))}
        </Card>
      )
    );
  });
}
