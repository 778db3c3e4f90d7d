import { listNotices, markNoticesRead } from "@staydesk/domain/notices/endpoints";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { PagedList } from "@/components/common/PagedList";
import { ActionError } from "@/components/connection/ActionError";
import { QueryView } from "@/components/connection/QueryView";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { Screen } from "@/components/layout/Screen";
import { NoticeRow } from "@/components/requests/NoticeRow";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { LIGHT_POLLING } from "@/hooks/useQuery";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { openScreen } from "@/navigation/navigate";

export function NoticesScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const list = usePagedQuery(listNotices, { query: {} }, LIGHT_POLLING);
  const marking = useMutation(markNoticesRead);

  const markAll = useUnreadCount() > 0 && (
    <Button
      size="sm"
      label={t("requests.notices.markAll")}
      busy={marking.busy}
      disabled={!online}
      onPress={() => marking.run({ body: {} })}
    />
  );
  const nothingNew = (
    <EmptyState
      icon="notifications-outline"
      title={t("requests.notices.empty")}
      message={t("requests.notices.emptyHelp")}
    />
  );

  return (
    <Screen scroll={false} width="form" title={t("requests.notices.title")} actions={markAll}>
      <ActionError error={marking.error} onRetry={marking.retry} />
      <RefreshFailure query={list} />
      <PagedList
        label={t("requests.notices.title")}
        query={list}
        card={(notice) => <NoticeRow notice={notice} />}
        onPress={({ subjectType, subjectId: id }) =>
          openScreen(subjectType === "request" ? "Request" : "Reservation", { id })
        }
        empty={list.data ? nothingNew : <QueryView query={list} />}
      />
    </Screen>
  );
}
