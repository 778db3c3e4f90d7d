import { listReservations } from "@staydesk/domain/reservations/endpoints";
import { exportReservations } from "@staydesk/domain/workflow/endpoints";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { PagedList } from "@/components/common/PagedList";
import { ActionError } from "@/components/connection/ActionError";
import { QueryView } from "@/components/connection/QueryView";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { Screen } from "@/components/layout/Screen";
import { AttentionCards } from "@/components/reservations/list/AttentionCards";
import { FilterBar } from "@/components/reservations/list/FilterBar";
import { isFiltered, NO_FILTERS } from "@/components/reservations/list/filters";
import { ReservationCard } from "@/components/reservations/list/ReservationCard";
import { reservationColumns } from "@/components/reservations/list/reservationColumns";
import { useDownload } from "@/hooks/useDownload";
import { useIsWide } from "@/hooks/useIsWide";
import { useOnline } from "@/hooks/useOnline";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { LIGHT_POLLING } from "@/hooks/useQuery";
import { openScreen, useParams, useSetParams } from "@/navigation/navigate";
import { width } from "@/theme/tokens";

export function ReservationsScreen() {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const online = useOnline();
  const filters = useParams("Reservations");
  const setFilters = useSetParams("Reservations");
  const list = usePagedQuery(
    listReservations,
    { query: filters },
    { ...LIGHT_POLLING, keepPrevious: true }
  );
  const spreadsheet = useDownload(exportReservations);
  const exportList = () => spreadsheet.run({ query: filters });
  const { sort = "newest", attention } = filters;
  const showDeadline = attention === "deadlines";
  const hasNone = list.data?.items.length === 0 && !list.isPrevious && !isFiltered(filters);

  const Action = desk ? Button : IconButton;
  const actions = (
    <>
      <Action
        icon="download-outline"
        label={t("reservations.list.export")}
        disabled={!online || spreadsheet.busy || list.items.length === 0}
        onPress={exportList}
      />
      <Action
        icon="stats-chart-outline"
        label={t("reservations.list.statement")}
        onPress={() => openScreen("Statement")}
      />
    </>
  );
  const header = (
    <>
      <ActionError error={spreadsheet.error} onRetry={exportList} />
      <RefreshFailure query={list} />
      <AttentionCards filters={filters} onChange={setFilters} />
      <FilterBar filters={filters} onChange={setFilters} />
    </>
  );
  const empty = hasNone ? (
    <EmptyState
      icon="bed-outline"
      title={t("reservations.list.empty")}
      message={t("reservations.list.emptyHelp")}
      action={{
        label: t("reservations.list.findHotel"),
        weight: "filled",
        onPress: () => openScreen("Search"),
      }}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t("reservations.list.noMatch")}
      message={t("reservations.list.noMatchHelp")}
      action={{ label: t("reservations.list.clear"), onPress: () => setFilters(NO_FILTERS) }}
    />
  );

  return (
    <Screen title={t("reservations.title")} actions={actions} scroll={false}>
      <PagedList
        label={t("reservations.title")}
        query={list}
        header={header}
        empty={list.data ? empty : <QueryView query={list} />}
        card={(row) => <ReservationCard row={row} showDeadline={showDeadline} />}
        table={{
          columns: reservationColumns(t, { desk, showDeadline }),
          sort,
          descending: sort === "newest",
          onSort: (order) => setFilters({ sort: order }),
        }}
        onPress={({ id }) => openScreen("Reservation", { id })}
      />
    </Screen>
  );
}
