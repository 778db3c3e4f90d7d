import { useTranslation } from "react-i18next";
import { PagedList } from "@/components/common/PagedList";
import { QueryView } from "@/components/connection/QueryView";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { Screen } from "@/components/layout/Screen";
import { QueueActions } from "@/components/requests/QueueActions";
import { QueueEmpty } from "@/components/requests/QueueEmpty";
import { QueueFilters, type QueueChoices } from "@/components/requests/QueueFilters";
import { QueueRow } from "@/components/requests/QueueRow";
import { SplitQueue } from "@/components/requests/SplitQueue";
import { useQueue } from "@/components/requests/useQueue";
import { useIsWide } from "@/hooks/useIsWide";
import { openScreen, useParams, useSetParams } from "@/navigation/navigate";
import { width } from "@/theme/tokens";

export function RequestsScreen() {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const { selected, ...asked } = useParams("Requests");
  const setParams = useSetParams("Requests");
  const { choices, counts, list } = useQueue(asked);
  const choose = (changes: QueueChoices) =>
    setParams({ view: choices.view, ...changes, selected: undefined });

  const header = (
    <>
      <QueueFilters choices={choices} counts={counts} onChange={choose} />
      <RefreshFailure query={list} />
    </>
  );
  const empty = list.data ? (
    <QueueEmpty choices={choices} onChange={choose} />
  ) : (
    <QueryView query={list} />
  );

  return (
    <Screen scroll={false} title={t("requests.title")} actions={<QueueActions />}>
      {desk ? (
        <>
          {header}
          <SplitQueue
            list={list}
            empty={empty}
            selectedId={selected}
            onSelect={(id) => setParams({ selected: id })}
          />
        </>
      ) : (
        <PagedList
          label={t("requests.title")}
          query={list}
          header={header}
          card={(request) => <QueueRow request={request} />}
          onPress={({ id }) => openScreen("Request", { id })}
          empty={empty}
        />
      )}
    </Screen>
  );
}
