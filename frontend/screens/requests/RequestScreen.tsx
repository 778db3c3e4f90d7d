import { getRequest } from "@staydesk/domain/requests/endpoints";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { QueryView } from "@/components/connection/QueryView";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { Screen } from "@/components/layout/Screen";
import { CommentBox } from "@/components/requests/CommentBox";
import { EditRequestButton } from "@/components/requests/EditRequestButton";
import { RequestDetail } from "@/components/requests/RequestDetail";
import { requestByline } from "@/components/requests/wording";
import { useQuery } from "@/hooks/useQuery";
import { LIGHT_POLLING } from "@/hooks/useUnreadCount";
import { finishScreen, useParams } from "@/navigation/navigate";

export function RequestScreen() {
  const { t } = useTranslation();
  const { id } = useParams("Request");
  const scroller = useRef<ScrollView>(null);
  const query = useQuery(getRequest, { params: { id } }, LIGHT_POLLING);
  const [draft, setDraft] = useState("");
  const request = query.data;

  return (
    <Screen
      width="form"
      title={request?.subject ?? t("requests.one")}
      subtitle={request && requestByline(request)}
      actions={request && <EditRequestButton request={request} />}
      pull={query}
      scrollRef={scroller}
      footer={
        request && (
          <CommentBox
            requestId={id}
            draft={draft}
            onDraft={setDraft}
            onSent={() => scroller.current?.scrollToEnd()}
          />
        )
      }
    >
      <LeaveGuard when={draft.trim() !== ""} />
      <QueryView query={query}>
        {(loaded) => <RequestDetail request={loaded} onGone={finishScreen} />}
      </QueryView>
    </Screen>
  );
}
