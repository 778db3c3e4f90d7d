import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { QueueActions } from "@/components/requests/QueueActions";
import { SplitQueue } from "@/components/requests/SplitQueue";
import { StackedQueue } from "@/components/requests/StackedQueue";
import { useQueue, type QueueChoices } from "@/components/requests/useQueue";
import { useIsWide } from "@/hooks/useIsWide";
import { useParams, useSetParams } from "@/navigation/navigate";
import { width } from "@/theme/tokens";

export function RequestsScreen() {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const { selected, ...asked } = useParams("Requests");
  const setParams = useSetParams("Requests");
  const queue = useQueue(asked);
  // The view goes into the URL too, so that a reload cannot open on another.
  const select = (id: string | undefined) => setParams({ view: queue.chosenView, selected: id });
  const choose = (changes: QueueChoices) =>
    setParams({ view: queue.chosenView, ...changes, selected: undefined });

  return (
    <Screen scroll={false} title={t("requests.title")} actions={<QueueActions />}>
      {desk ? (
        <SplitQueue queue={queue} onChange={choose} selectedId={selected} onSelect={select} />
      ) : (
        <StackedQueue queue={queue} onChange={choose} />
      )}
    </Screen>
  );
}
