import type { FlashListRef } from "@shopify/flash-list";
import { searchHotels } from "@staydesk/domain/catalog/endpoints";
import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { Screen } from "@/components/layout/Screen";
import { ClientInMind } from "@/components/search/ClientInMind";
import { EditButton } from "@/components/search/EditButton";
import { NoAvailability } from "@/components/search/NoAvailability";
import { NO_OFFER_FILTER } from "@/components/search/OfferFilters";
import { PricesView } from "@/components/search/PricesView";
import { ResultControls } from "@/components/search/ResultControls";
import { ResultList } from "@/components/search/ResultList";
import { SearchEditor } from "@/components/search/SearchEditor";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { openScreen, useParams, useSetParams } from "@/navigation/navigate";
import type { Params } from "@/navigation/routes";
import { stayText } from "@/utils/stayText";

export function ResultsScreen() {
  const { t } = useTranslation();
  const { requestId, ...query } = useParams("Results");
  const setParams = useSetParams("Results");
  const { destination, checkIn, checkOut, rooms, adults, stars, refundable, board } = query;
  const stay = { checkIn, checkOut, rooms, adults };
  const list = useRef<FlashListRef<HotelResult>>(null);
  const [editing, setEditing] = useState(false);

  // Rows may stay while a filter or the order changes, but never under another search's heading.
  const heading = JSON.stringify([destination, query.hotelId, stay]);
  const [refinedUnder, setRefinedUnder] = useState<string>();
  const keepPrevious = refinedUnder === heading;
  const results = usePagedQuery(searchHotels, { query }, { keepPrevious });

  function refine(changes: Partial<Params<"Results">>) {
    setEditing(false);
    setRefinedUnder(heading);
    setParams(changes);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const edit = { label: t("search.results.edit"), onPress: () => setEditing(true) };
  const filtered = refundable || board !== undefined || stars !== undefined;
  const clearFilters = () => refine({ ...NO_OFFER_FILTER, stars: undefined });

  return (
    <Screen
      title={destination}
      subtitle={stayText(stay)}
      scroll={false}
      actions={
        <EditButton
          label={edit.label}
          aria-expanded={editing}
          onPress={() => setEditing(!editing)}
        />
      }
    >
      <ClientInMind requestId={requestId} />
      {editing && (
        <SearchEditor search={query} onSearch={refine} onClose={() => setEditing(false)} />
      )}
      <ResultList
        ref={list}
        query={results}
        stay={stay}
        sort={query.sort ?? "price"}
        onSort={(sort) => refine({ sort })}
        onPress={({ id }) =>
          openScreen("Compare", { hotelId: id, ...stay, refundable, board, requestId })
        }
        header={
          <>
            <ResultControls
              value={query}
              onChange={refine}
              total={results.data?.total}
              updating={results.isPrevious}
            />
            {results.items.length > 0 && <RefreshFailure query={results} />}
          </>
        }
        empty={
          <PricesView edit={edit} query={results}>
            {() => (
              <NoAvailability
                onClearFilters={filtered ? clearFilters : undefined}
                message={t("search.unavailable.results")}
                action={edit}
              />
            )}
          </PricesView>
        }
      />
    </Screen>
  );
}
