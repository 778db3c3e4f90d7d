import { getOffers } from "@staydesk/domain/catalog/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { ClientInMind } from "@/components/search/ClientInMind";
import { EditButton } from "@/components/search/EditButton";
import { OfferComparison } from "@/components/search/OfferComparison";
import { PricesView } from "@/components/search/PricesView";
import { StayDialog } from "@/components/search/StayDialog";
import { ShortlistToggle } from "@/components/workflow/ShortlistToggle";
import { useQuery } from "@/hooks/useQuery";
import { openScreen, useParams, useSetParams } from "@/navigation/navigate";
import { stayText } from "@/utils/stayText";

export function CompareScreen() {
  const { t } = useTranslation();
  const { hotelId, requestId, refundable, board, ...stay } = useParams("Compare");
  const setParams = useSetParams("Compare");
  const query = useQuery(getOffers, { params: { id: hotelId }, query: stay });
  const [changingStay, setChangingStay] = useState(false);
  const edit = { label: t("search.compare.changeStay"), onPress: () => setChangingStay(true) };

  return (
    <Screen
      title={query.data?.hotel.name ?? t("search.compare.title")}
      subtitle={stayText(stay)}
      pull={query}
      actions={<EditButton {...edit} />}
    >
      <ClientInMind requestId={requestId} />
      <PricesView edit={edit} query={query}>
        {({ hotel, offers }) => (
          <OfferComparison
            hotel={hotel}
            offers={offers}
            rooms={stay.rooms}
            filter={{ refundable, board }}
            onFilter={setParams}
            extra={
              requestId
                ? (offer) => <ShortlistToggle requestId={requestId} offer={offer} stay={stay} />
                : undefined
            }
            edit={edit}
            onPick={({ id }) =>
              openScreen("NewReservation", { hotelId, offerId: id, ...stay, requestId })
            }
          />
        )}
      </PricesView>
      {changingStay && (
        <StayDialog stay={stay} onChange={setParams} onClose={() => setChangingStay(false)} />
      )}
    </Screen>
  );
}
