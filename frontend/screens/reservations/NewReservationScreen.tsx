import { getOffers } from "@staydesk/domain/catalog/endpoints";
import type { Offer } from "@staydesk/domain/catalog/schemas";
import { getShortlist } from "@staydesk/domain/workflow/endpoints";
import { isSameOption } from "@staydesk/domain/workflow/shortlist";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { NewReservationForm } from "@/components/reservations/form/NewReservationForm";
import { useQuery } from "@/hooks/useQuery";
import { refusalText } from "@/i18n/i18n";
import { useParams } from "@/navigation/navigate";
import type { Params } from "@/navigation/routes";
import { useFinish } from "@/navigation/useFinish";

function BookOffer({ params }: { params: Params<"NewReservation"> }) {
  const { hotelId, offerId, requestId, checkIn, checkOut, rooms, adults } = params;
  const stay = { checkIn, checkOut, rooms, adults };
  const { t } = useTranslation();
  const { replaceScreen } = useFinish();
  const offers = useQuery(getOffers, { params: { id: hotelId }, query: stay });
  const shortlist = useQuery(
    getShortlist,
    { params: { id: requestId ?? "" } },
    { enabled: !!requestId }
  );

  // An offer that sells out must not take the half-filled form with it.
  const onSale = offers.data?.offers.find(({ id }) => id === offerId);
  const [offer, setOffer] = useState<Offer>();
  if (onSale && onSale !== offer) setOffer(onSale);

  if (offers.data && offer && (shortlist.data || !requestId)) {
    const option = shortlist.data?.options.find((listed) => isSameOption(listed, params));
    return (
      <NewReservationForm
        params={params}
        hotel={offers.data.hotel}
        offer={offer}
        client={shortlist.data?.request.clientName}
        quote={option?.sellingPrice}
        bookedAs={option?.reservation?.number}
      />
    );
  }

  const soldOut = () => (
    <EmptyState
      icon="bed-outline"
      title={refusalText("unavailable")}
      message={t("reservations.unavailable.gone")}
      action={{
        label: t("reservations.unavailable.others"),
        onPress: () => replaceScreen("Compare", { hotelId, requestId, ...stay }),
      }}
    />
  );
  return (
    <Screen title={t("reservations.create.title")}>
      {offer ? <QueryView query={shortlist} /> : <QueryView query={offers}>{soldOut}</QueryView>}
    </Screen>
  );
}

export function NewReservationScreen() {
  const params = useParams("NewReservation");
  // A link to another offer reuses this screen, and must start a form of its own.
  return <BookOffer key={JSON.stringify(params)} params={params} />;
}
