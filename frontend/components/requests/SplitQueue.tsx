import type { FlashListRef } from "@shopify/flash-list";
import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { PagedList } from "@/components/common/PagedList";
import { useShortcuts } from "@/hooks/useShortcuts";
import { QueueRow } from "./QueueRow";
import { RequestPane } from "./RequestPane";
import { styles } from "./SplitQueue.styles";
import type { useQueue } from "./useQueue";

interface SplitQueueProps {
  list: ReturnType<typeof useQueue>["list"];
  empty: ReactElement;
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

/** The queue on a desk: the list beside one request, worked from the keyboard. */
export function SplitQueue({ list, empty, selectedId, onSelect }: SplitQueueProps) {
  const { t } = useTranslation();
  const scroller = useRef<FlashListRef<RequestSummary>>(null);
  const { items } = list;

  const firstId = list.isPrevious ? undefined : items[0]?.id;
  useEffect(() => {
    if (!selectedId && firstId) onSelect(firstId);
  }, [selectedId, firstId, onSelect]);

  function step(by: number) {
    const index = items.findIndex(({ id }) => id === selectedId) + by;
    const next = items[index];
    if (!next) return;
    onSelect(next.id);
    void scroller.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  useShortcuts([
    { keys: ["j"], label: t("requests.keys.next"), run: () => step(1) },
    { keys: ["k"], label: t("requests.keys.previous"), run: () => step(-1) },
  ]);

  const shownId = selectedId ?? items[0]?.id;
  return (
    <Row fill gap="lg" align="stretch">
      <Column fill={!shownId} style={shownId ? styles.list : undefined}>
        <PagedList
          ref={scroller}
          label={t("requests.title")}
          query={list}
          card={(request) => <QueueRow request={request} />}
          selectedId={shownId}
          onPress={({ id }) => onSelect(id)}
          empty={empty}
        />
      </Column>
      {shownId && (
        <RequestPane
          id={shownId}
          onGone={() => onSelect(items.find(({ id }) => id !== shownId)?.id)}
        />
      )}
    </Row>
  );
}
