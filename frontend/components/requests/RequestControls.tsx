import { editRequest } from "@staydesk/domain/requests/endpoints";
import type { RequestEdit } from "@staydesk/domain/requests/inputs";
import { canLeave, canSeeRequest, isActive } from "@staydesk/domain/requests/rules";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { Select } from "@/components/common/Select";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useMe } from "@/hooks/useMe";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { useShortcuts } from "@/hooks/useShortcuts";
import { AssigneeField } from "./AssigneeField";
import { FollowUpField } from "./FollowUpField";
import { styles } from "./RequestControls.styles";
import { RequestStanding } from "./RequestStanding";
import { priorityOptions, statusOptions } from "./wording";

/** Status, priority, assignee and follow-up, each saved as it is picked. */
export function RequestControls({ request, onGone }: { request: CrmRequest; onGone: () => void }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const online = useOnline();
  const saving = useMutation(editRequest);
  const { id, version, status } = request;

  async function change(fields: Omit<RequestEdit, "version">) {
    const outcome = await saving.run({ params: { id }, body: { version, ...fields } });
    if (!outcome.ok || canSeeRequest(user, outcome.reply)) return;
    showToast(t("requests.detail.handedOn"));
    onGone();
  }
  const take = () => change({ assigneeId: user.id });
  const resolve = () => change({ status: "resolved" });

  const unavailable = !online || saving.busy;
  const disabled = unavailable || status === "closed";
  const active = isActive(status);
  useShortcuts(
    active && !unavailable
      ? [
          { keys: ["t"], label: t("requests.detail.take"), run: take },
          { keys: ["e"], label: t("requests.keys.resolve"), run: resolve },
        ]
      : []
  );

  return (
    <>
      <ActionError error={saving.error} />
      <RequestStanding
        request={request}
        reopen={
          canLeave(user, status)
            ? { disabled: unavailable, onPress: () => change({ status: "open" }) }
            : undefined
        }
      />
      <Card>
        <Row wrap gap="md" align="flex-start">
          <View style={styles.field}>
            <Select
              label={t("requests.fields.status")}
              options={statusOptions()}
              value={status}
              disabled={unavailable || !canLeave(user, status)}
              onChange={(next) => change({ status: next })}
            />
          </View>
          <View style={styles.field}>
            <Select
              label={t("requests.fields.priority")}
              options={priorityOptions()}
              value={request.priority}
              disabled={disabled}
              onChange={(priority) => change({ priority })}
            />
          </View>
          <View style={styles.field}>
            <AssigneeField
              value={request.assigneeId}
              name={request.assigneeName}
              disabled={disabled}
              onChange={(assigneeId) => change({ assigneeId })}
            />
          </View>
          <View style={styles.field}>
            <FollowUpField
              value={request.followUpAt}
              disabled={disabled}
              onChange={(followUpAt) => change({ followUpAt })}
            />
          </View>
        </Row>
        {active && request.assigneeId !== user.id && (
          <Button
            icon="hand-left-outline"
            tone="accent"
            label={t("requests.detail.take")}
            disabled={disabled}
            onPress={take}
          />
        )}
        <OfflineHint />
      </Card>
    </>
  );
}
