import { kindOf, listActivity, type TrailEntry } from "@staydesk/domain/accounts/trailEndpoints";
import { plusDays, type CalendarDate } from "@staydesk/domain/common/dates";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { PagedList } from "@/components/common/PagedList";
import type { TableColumn } from "@/components/common/Table";
import { Text } from "@/components/common/Text";
import { actorOf, TrailEntryCard, WhatHappened } from "@/components/company/TrailEntry";
import { TrailFilters } from "@/components/company/TrailFilters";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { openScreen, useParams, useSetParams } from "@/navigation/navigate";
import { formatDateTime } from "@/utils/dates";

/** Midnight where the reader is. */
const startOf = (date: CalendarDate) => parseISO(date).toISOString();

function openSubject({ action, subjectId, actorId }: TrailEntry) {
  const kind = kindOf(action);
  const userId = kind === "user" && subjectId ? subjectId : actorId;
  if (kind === "reservation" && subjectId) openScreen("Reservation", { id: subjectId });
  else if (kind === "request" && subjectId) openScreen("Request", { id: subjectId });
  else if (userId) openScreen("User", { id: userId });
  else openScreen("Company");
}

export function ActivityScreen() {
  const { t } = useTranslation();
  const filters = useParams("Activity");
  const setFilters = useSetParams("Activity");
  const { userId, kind, from, to } = filters;
  const days = { since: from && startOf(from), before: to && startOf(plusDays(to, 1)) };
  const query = { actorId: userId, kind, ...days };
  const trail = usePagedQuery(listActivity, { query }, { keepPrevious: true });

  const columns: TableColumn<TrailEntry>[] = [
    { title: t("accounts.trail.when"), flex: 1.3, cell: ({ at }) => formatDateTime(at) },
    {
      title: t("accounts.trail.who"),
      flex: 1.6,
      cell: (entry) => <Text numberOfLines={2}>{actorOf(entry)}</Text>,
    },
    { title: t("accounts.trail.what"), flex: 3, cell: (entry) => <WhatHappened {...entry} /> },
    { title: t("accounts.trail.address"), flex: 1.2, minor: true, cell: (it) => it.address ?? "" },
  ];
  const clear = {
    label: t("accounts.trail.clear"),
    onPress: () =>
      setFilters({ userId: undefined, kind: undefined, from: undefined, to: undefined }),
  };

  return (
    <Screen
      scroll={false}
      title={t("accounts.trail.title")}
      subtitle={t("accounts.trail.subtitle")}
    >
      <PagedList
        label={t("accounts.trail.title")}
        query={trail}
        header={<TrailFilters filters={filters} onChange={setFilters} />}
        card={(entry) => <TrailEntryCard {...entry} />}
        table={{ columns }}
        onPress={openSubject}
        empty={
          <QueryView query={trail}>
            {() => (
              <EmptyState icon="receipt-outline" title={t("accounts.trail.none")} action={clear} />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
