import { isActive } from "@staydesk/domain/requests/rules";
import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useNow } from "@/hooks/useNow";
import { useCommentDraftsStore } from "@/stores/commentDrafts";
import { formatAgo, formatDay } from "@/utils/dates";
import { styles } from "./Queue.styles";
import { RequestStatusPill } from "./RequestStatusPill";
import { UnreadDot } from "./UnreadDot";
import { overdueText, requestByline } from "./wording";

function FollowUpPill({ followUpAt, overdue }: { followUpAt: string; overdue: boolean }) {
  const { t } = useTranslation();
  const label = overdue
    ? overdueText(followUpAt)
    : t("requests.followUp.on", { day: formatDay(followUpAt) });
  return <Pill icon="alarm-outline" tone={overdue ? "danger" : "neutral"} label={label} />;
}

/** The inside of a request's card in the queue. */
export function QueueRow({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const { status, followUpAt, assigneeName } = request;
  const now = Date.parse(useNow());
  const hasDraft = useCommentDraftsStore((drafts) => request.id in drafts);
  const active = isActive(status);
  return (
    <>
      <Column gap="xxs">
        <Row>
          {request.unread && <UnreadDot />}
          <Column fill>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {requestByline(request)}
            </Text>
          </Column>
          <Text variant="caption" tone="muted">
            {formatAgo(request.updatedAt, now)}
          </Text>
        </Row>
        <Text variant="strong" numberOfLines={2}>
          {request.subject}
        </Text>
      </Column>
      <Row align="flex-start">
        <Row fill wrap gap="xs">
          <RequestStatusPill status={status} />
          {active && request.priority === "high" && (
            <Pill icon="flag" tone="danger" label={t("requests.priority.high")} />
          )}
          {active && followUpAt && (
            <FollowUpPill followUpAt={followUpAt} overdue={request.overdue} />
          )}
          {request.visibility === "own" && (
            <Pill icon="lock-closed-outline" label={t("common.visibility.own")} />
          )}
          {hasDraft && <Pill icon="create-outline" label={t("requests.comment.draft")} />}
        </Row>
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.assignee}>
          {assigneeName?.split(" ")[0] ?? t("requests.unassigned")}
        </Text>
      </Row>
    </>
  );
}
