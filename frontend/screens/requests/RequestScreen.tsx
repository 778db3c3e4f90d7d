import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { CommentBox } from "@/components/requests/CommentBox";
import { EditRequestButton } from "@/components/requests/EditRequestButton";
import { RequestControls } from "@/components/requests/RequestControls";
import { RequestDetail } from "@/components/requests/RequestDetail";
import { useRequest } from "@/components/requests/useRequest";
import { useTimelineScroller } from "@/components/requests/useTimelineScroller";
import { requestByline } from "@/components/requests/wording";
import { useParams } from "@/navigation/navigate";
import { useFinish } from "@/navigation/useFinish";

export function RequestScreen() {
  const { t } = useTranslation();
  const { finishScreen } = useFinish();
  const request = useRequest(useParams("Request").id);
  const { id, query, summary } = request;
  const scroller = useTimelineScroller(query.data);

  return (
    <Screen
      width="form"
      title={summary?.subject ?? t("requests.one")}
      subtitle={summary && requestByline(summary)}
      actions={summary && summary.status !== "closed" && <EditRequestButton id={id} />}
      pull={query}
      scrollRef={scroller}
      footer={
        summary && <CommentBox requestId={id} onSent={() => scroller.current?.scrollToEnd()} />
      }
    >
      {summary && <RequestControls request={summary} onGone={finishScreen} />}
      <RequestDetail {...request} />
    </Screen>
  );
}
