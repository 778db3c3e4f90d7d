import { useTranslation } from "react-i18next";
import { PagedList } from "@/components/common/PagedList";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { openScreen } from "@/navigation/navigate";
import { QueueEmpty } from "./QueueEmpty";
import { QueueFilters, QueueSearch } from "./QueueFilters";
import { QueueRow } from "./QueueRow";
import { QueueViews } from "./QueueViews";
import { RefusedCommentNotice } from "./RefusedCommentNotice";
import type { QueueProps } from "./useQueue";

/** The queue on a phone or a tablet, where each request opens on a screen of its own. */
export function StackedQueue(props: QueueProps) {
  const { t } = useTranslation();
  const { list } = props.queue;
  return (
    <PagedList
      label={t("requests.title")}
      query={list}
      header={
        <>
          <QueueViews {...props} />
          <QueueSearch {...props} />
          <QueueFilters {...props} />
          <RefusedCommentNotice />
          <RefreshFailure query={list} />
        </>
      }
      card={(request) => <QueueRow request={request} />}
      onPress={({ id }) => openScreen("Request", { id })}
      empty={<QueueEmpty {...props} />}
    />
  );
}
