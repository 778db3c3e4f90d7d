import { checkOutFault } from "@staydesk/domain/catalog/stay";
import { dayIn } from "@staydesk/domain/common/dates";
import { getRebookOffers } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Notice } from "@/components/common/Notice";
import { QueryView } from "@/components/connection/QueryView";
import { OfferList } from "@/components/search/OfferList";
import { useNow } from "@/hooks/useNow";
import { useQuery } from "@/hooks/useQuery";
import { refusalText } from "@/i18n/i18n";
import { useParams, useSetParams } from "@/navigation/navigate";
import { OfferSummary } from "../form/OfferSummary";
import { MoneyRow } from "../MoneyRow";
import { Panes } from "../Panes";
import { RebookDates } from "./RebookDates";
import { RebookDialog } from "./RebookDialog";

export function RebookView({ reservation }: { reservation: Reservation }) {
  const { id, hotel, totalPrice, currency } = reservation;
  const { t } = useTranslation();
  const today = dayIn(hotel.timezone, useNow());
  const {
    offerId,
    checkIn = reservation.checkIn,
    checkOut = reservation.checkOut,
  } = useParams("Rebook");
  const setParams = useSetParams("Rebook");
  const dates = { checkIn, checkOut };
  const enabled = !checkOutFault(dates);
  const query = useQuery(getRebookOffers, { params: { id }, query: dates }, { enabled });
  const picked = query.data?.offers.find((offer) => offer.id === offerId);
  const unpick = () => setParams({ offerId: undefined });

  const current = (
    <OfferSummary hotel={hotel} offer={reservation} stay={reservation} today={today}>
      <Divider />
      <MoneyRow
        label={t("reservations.rebook.currentTotal")}
        amount={totalPrice}
        currency={currency}
        variant="strong"
      />
    </OfferSummary>
  );

  return (
    <Panes aside={current}>
      <RebookDates
        dates={dates}
        today={today}
        onChange={(changed) => setParams({ ...changed, offerId: undefined })}
      />
      {query.data && offerId && !picked && (
        <Notice
          tone="warning"
          title={refusalText("unavailable")}
          message={t("reservations.rebook.offerGone")}
          onDismiss={unpick}
        />
      )}
      {enabled && (
        <QueryView query={query}>
          {({ offers }) =>
            offers.length > 0 ? (
              <OfferList
                compact
                today={today}
                offers={offers}
                onPick={(offer) => setParams({ offerId: offer.id })}
              />
            ) : (
              <EmptyState
                icon="calendar-outline"
                title={t("reservations.rebook.noOffers")}
                message={t("reservations.rebook.noOffersHelp")}
              />
            )
          }
        </QueryView>
      )}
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
