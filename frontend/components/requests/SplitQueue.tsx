import type { FlashListRef } from "@shopify/flash-list";
import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { PagedList } from "@/components/common/PagedList";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { useShortcuts } from "@/hooks/useShortcuts";
import { styles } from "./Queue.styles";
import { QueueEmpty } from "./QueueEmpty";
import { QueueFilters, QueueSearch } from "./QueueFilters";
import { QueueRow } from "./QueueRow";
import { QueueViews } from "./QueueViews";
import { RefusedCommentNotice } from "./RefusedCommentNotice";
import { EmptyPane, RequestPane } from "./RequestPane";
import { useNeighbours } from "./useNeighbours";
import type { QueueProps } from "./useQueue";

interface SplitQueueProps extends QueueProps {
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

/** The queue on a desk: the list beside one request, worked from the keyboard. */
export function SplitQueue({ selectedId, onSelect, ...props }: SplitQueueProps) {
  const { t } = useTranslation();
  const scroller = useRef<FlashListRef<RequestSummary>>(null);
  const { list } = props.queue;
  const ids = list.isPrevious ? [] : list.items.map(({ id }) => id);
  const shownId = selectedId ?? ids[0];
  const { previous, next } = useNeighbours(ids, shownId);

  // The first request stays open even if a reload puts another in its place.
  useEffect(() => {
    if (shownId !== selectedId) onSelect(shownId);
  }, [shownId, selectedId, onSelect]);

  function stepTo(id: string | undefined) {
    if (!id) return;
    onSelect(id);
    void scroller.current?.scrollToIndex({ index: ids.indexOf(id), viewPosition: 0.5 });
  }
  useShortcuts([
    { keys: ["j"], label: t("requests.keys.next"), run: () => stepTo(next) },
    { keys: ["k"], label: t("requests.keys.previous"), run: () => stepTo(previous) },
  ]);

  return (
    <>
      <Row wrap justify="space-between">
        <QueueViews {...props} />
        <QueueFilters {...props} />
      </Row>
      <RefusedCommentNotice />
      <RefreshFailure query={list} />
      <Row fill gap="lg" align="stretch">
        <Column gap="md" style={styles.list}>
          <QueueSearch {...props} />
          <PagedList
            ref={scroller}
            label={t("requests.title")}
            query={list}
            card={(request) => <QueueRow request={request} />}
            selectedId={shownId}
            onPress={({ id }) => onSelect(id)}
            empty={<QueueEmpty {...props} />}
          />
        </Column>
        {shownId ? (
          <RequestPane id={shownId} onGone={() => onSelect(next ?? previous)} />
        ) : (
          <EmptyPane />
        )}
      </Row>
    </>
  );
}
