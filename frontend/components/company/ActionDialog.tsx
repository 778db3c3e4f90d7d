import type { Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { useAction } from "@/hooks/useAction";
import { refreshMe } from "@/stores/server";
import { nameOf } from "./Colleague";
import { colleagueActions, type ActionName } from "./colleagueActions";
import { LinkDialog, type LinkToPassOn } from "./LinkDialog";

interface ActionDialogProps {
  action: ActionName;
  colleague: Colleague;
  onClose: () => void;
}

export function ActionDialog({ action, colleague, onClose }: ActionDialogProps) {
  const { t } = useTranslation();
  const { perform, danger } = colleagueActions[action];
  const { run, busy, error } = useAction(perform);
  const [link, setLink] = useState<LinkToPassOn>();
  const name = nameOf(colleague);

  async function confirm() {
    const outcome = await run(colleague);
    if (!outcome.ok) return;
    const { status, inviteUrl, resetUrl } = outcome.reply;
    const url = inviteUrl ?? resetUrl;
    if (url) return setLink({ kind: inviteUrl ? "invite" : "reset", url, email: colleague.email });
    const done = action === "reactivate" && status === "invited" ? "inviteAgain" : action;
    showToast(t(`accounts.users.actions.${done}.done`, { name }));
    onClose();
    if (action === "stepDown") await refreshMe();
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
