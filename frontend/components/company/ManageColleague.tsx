import type { Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { ListRow } from "@/components/common/ListRow";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { useAction } from "@/hooks/useAction";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { openScreen } from "@/navigation/navigate";
import { refreshMe } from "@/stores/server";
import { nameOf } from "./Colleague";
import { actionNames, colleagueActions, type ActionName } from "./colleagueActions";
import { DeactivateDialog } from "./DeactivateDialog";
import { LinkDialog, type LinkToPassOn } from "./LinkDialog";

export function ManageColleague({ colleague }: { colleague: Colleague }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isSelf = useMe().user.id === colleague.id;
  const [asked, setAsked] = useState<ActionName | "deactivate">();
  const close = () => setAsked(undefined);
  const offered = actionNames.filter((name) => colleagueActions[name].offered(colleague, isSelf));

  return (
    <>
      <Card flush title={t("accounts.users.manage")}>
        {offered.map((name) => (
          <ListRow
            key={name}
            icon={colleagueActions[name].icon}
            tone={colleagueActions[name].danger ? "danger" : "accent"}
            title={t(`accounts.users.actions.${name}.title`)}
            detail={t(`accounts.users.actions.${name}.detail`)}
            disabled={!online}
            onPress={() => setAsked(name)}
          />
        ))}
        {!!colleague.fullName && (
          <ListRow
            icon="receipt-outline"
            title={t("accounts.trail.title")}
            detail={t("accounts.trail.ofUser")}
            onPress={() => openScreen("Activity", { userId: colleague.id })}
          />
        )}
        {colleague.status === "active" && (
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title={t("accounts.users.deactivate.title")}
            detail={t("accounts.users.deactivate.detail")}
            disabled={!online}
            onPress={() => setAsked("deactivate")}
          />
        )}
      </Card>
      {asked === "deactivate" && <DeactivateDialog colleague={colleague} onClose={close} />}
      {asked && asked !== "deactivate" && (
        <ActionDialog action={asked} colleague={colleague} onClose={close} />
      )}
    </>
  );
}

interface ActionDialogProps {
  action: ActionName;
  colleague: Colleague;
  onClose: () => void;
}

function ActionDialog({ action, colleague, onClose }: ActionDialogProps) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { perform, danger } = colleagueActions[action];
  const { run, busy, error } = useAction(perform);
  const [link, setLink] = useState<LinkToPassOn>();
  const name = nameOf(colleague);

  async function confirm() {
    const outcome = await run(colleague);
    if (!outcome.ok) return;
    const { inviteUrl, resetUrl } = outcome.reply;
    const url = inviteUrl ?? resetUrl;
    if (url) return setLink({ kind: inviteUrl ? "invite" : "reset", url, email: colleague.email });
    showToast(t(`accounts.users.actions.${action}.done`, { name }));
    onClose();
    if (colleague.id === user.id) await refreshMe();
  }

  if (link) return <LinkDialog {...link} onClose={onClose} />;
  return (
    <ConfirmDialog
      danger={danger}
      title={t(`accounts.users.actions.${action}.title`)}
      message={t(`accounts.users.actions.${action}.message`, { name })}
      confirmLabel={t(`accounts.users.actions.${action}.confirm`)}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      <ActionError error={error} />
    </ConfirmDialog>
  );
}
