import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import { checkOutFault } from "@staydesk/domain/catalog/stay";
import { formatMoney } from "@staydesk/domain/common/money";
import { getRebookOffers } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Notice } from "@/components/common/Notice";
import { QueryView } from "@/components/connection/QueryView";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useHotelToday } from "@/hooks/useHotelToday";
import { useQuery } from "@/hooks/useQuery";
import { refusalText } from "@/i18n/i18n";
import { useParams, useSetParams } from "@/navigation/navigate";
import { MoneyRow } from "../MoneyRow";
import { OfferSummary } from "../OfferSummary";
import { Panes } from "../Panes";
import { RebookDates } from "./RebookDates";
import { RebookDialog } from "./RebookDialog";
import { RebookOffers } from "./RebookOffers";

export function RebookView({ reservation }: { reservation: Reservation }) {
  const { id, status, hotel, totalPrice, currency } = reservation;
  const { t } = useTranslation();
  const today = useHotelToday(hotel);
  const {
    offerId,
    checkIn = reservation.checkIn,
    checkOut = reservation.checkOut,
  } = useParams("Rebook");
  const setParams = useSetParams("Rebook");
  const dates = { checkIn, checkOut };
  const enabled = !checkOutFault(dates);
  const query = useQuery(getRebookOffers, { params: { id }, query: dates }, { enabled });
  const { charged } = useCancellationTerms(reservation);
  const isHold = status === "pending";
  const offers = query.data?.offers.filter((offer) => !isHold || cancelsFree(offer, today));
  const picked = offers?.find((offer) => offer.id === offerId);
  const unpick = () => setParams({ offerId: undefined });

  const current = (
    <OfferSummary hotel={hotel} offer={reservation} stay={reservation}>
      <Divider />
      <MoneyRow
        label={t("reservations.rebook.currentTotal")}
        amount={totalPrice}
        currency={currency}
        variant="strong"
      />
    </OfferSummary>
  );
  const choices = offers?.length ? (
    <RebookOffers
      offers={offers}
      reservation={reservation}
      dates={dates}
      today={today}
      charged={charged}
      onPick={(offer) => setParams({ offerId: offer.id })}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t("reservations.rebook.noOffers")}
      message={t("reservations.rebook.noOffersHelp")}
    />
  );

  return (
    <Panes aside={current}>
      <RebookDates
        dates={dates}
        today={today}
        onChange={(changed) => setParams({ ...changed, offerId: undefined })}
      />
      {isHold && <Notice tone="neutral" message={t("reservations.rebook.staysHold")} />}
      {charged && (
        <Notice
          tone="warning"
          title={t("reservations.cancel.costs", { charge: formatMoney(totalPrice, currency) })}
          message={t("reservations.rebook.onTop")}
        />
      )}
      {offers && offerId && !picked && (
        <Notice
          tone="warning"
          title={refusalText("unavailable")}
          message={t("reservations.rebook.offerGone")}
          onDismiss={unpick}
        />
      )}
      {enabled && <QueryView query={query}>{() => choices}</QueryView>}
      {picked && (
        <RebookDialog
          key={picked.id}
          reservation={reservation}
          offer={picked}
          dates={dates}
          onClose={unpick}
        />
      )}
    </Panes>
  );
}
