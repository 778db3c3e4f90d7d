import { canLeave, isActive } from "@staydesk/domain/requests/rules";
import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { useShortcuts } from "@/hooks/useShortcuts";
import { formatDay } from "@/utils/dates";
import { FollowUpPicker } from "./FollowUpPicker";
import { PropertyChip } from "./PropertyChip";
import { requestLooks } from "./RequestStatusPill";
import { useAssigneeOptions } from "./useAssigneeOptions";
import { useRequestChanges } from "./useRequestChanges";
import { overdueText, priorityOptions, statusOptions } from "./wording";

interface RequestControlsProps {
  request: RequestSummary;
  /** The user has passed the request on, and may no longer see it. */
  onGone: () => void;
}

/** Status, priority, assignee and follow-up, each saved as it is picked. */
export function RequestControls({ request, onGone }: RequestControlsProps) {
  const { t } = useTranslation();
  const { user } = useMe();
  const offline = !useOnline();
  const assignees = useAssigneeOptions(t("requests.unassigned"), null);
  const { shown, change, error, retry } = useRequestChanges(request, onGone);
  const { status, priority, assigneeId, followUpAt } = shown;

  const active = isActive(status);
  const locked = offline || status === "closed";
  const overdue = active && request.overdue && followUpAt === request.followUpAt;
  const assignee = assignees.find(({ value }) => value === assigneeId)?.label;
  const followUp = followUpAt && (overdue ? overdueText(followUpAt) : formatDay(followUpAt));

  const take = () => change({ assigneeId: user.id });
  const resolve = () => change({ status: "resolved" });
  useShortcuts(
    active && !offline
      ? [
          { keys: ["t"], label: t("requests.detail.take"), run: take },
          { keys: ["e"], label: t("requests.keys.resolve"), run: resolve },
        ]
      : []
  );

  return (
    <Column gap="sm">
      <Row wrap>
        <PropertyChip
          label={t("requests.fields.status")}
          text={t(`requests.status.${status}`)}
          {...requestLooks[status]}
          shortcut="s"
          readOnly={offline || !canLeave(user, status)}
          options={statusOptions()}
          value={status}
          onChange={(next) => change({ status: next })}
        />
        <PropertyChip
          label={t("requests.fields.priority")}
          text={t(`requests.priority.${priority}`)}
          icon={priority === "high" ? "flag" : "flag-outline"}
          tone={priority === "high" ? "danger" : "neutral"}
          shortcut="p"
          readOnly={locked}
          options={priorityOptions()}
          value={priority}
          onChange={(next) => change({ priority: next })}
        />
        <PropertyChip
          label={t("requests.fields.assignee")}
          text={assignee ?? request.assigneeName ?? t("requests.unassigned")}
          icon="person-outline"
          shortcut="a"
          readOnly={locked}
          options={assignees}
          value={assigneeId}
          onChange={(next) => change({ assigneeId: next })}
        />
        <PropertyChip
          label={t("requests.fields.followUp")}
          text={followUp ?? t("requests.followUp.none")}
          icon="alarm-outline"
          tone={overdue ? "danger" : "neutral"}
          shortcut="f"
          readOnly={locked}
          picker={FollowUpPicker}
          value={followUpAt}
          onChange={(next) => change({ followUpAt: next })}
        />
        {request.visibility === "own" && (
          <Pill icon="lock-closed-outline" label={t("common.visibility.own")} />
        )}
        {active && assigneeId !== user.id && (
          <Button
            size="sm"
            tone="accent"
            icon="hand-left-outline"
            label={t("requests.detail.takeShort")}
            aria-label={t("requests.detail.take")}
            disabled={offline}
            onPress={take}
          />
        )}
        {status === "closed" && canLeave(user, status) && (
          <Button
            size="sm"
            tone="accent"
            icon="refresh"
            label={t("requests.detail.reopen")}
            disabled={offline}
            onPress={() => change({ status: "open" })}
          />
        )}
      </Row>
      <OfflineHint />
      <ActionError error={error} onRetry={retry} />
    </Column>
  );
}
