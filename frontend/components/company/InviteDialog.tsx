import { roles } from "@staydesk/domain/accounts/schemas";
import { inviteUser } from "@staydesk/domain/accounts/userEndpoints";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldKinds } from "@/components/auth/fieldKinds";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { FormTextField } from "@/components/common/FormTextField";
import { Segmented } from "@/components/common/Segmented";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { useOnline } from "@/hooks/useOnline";
import { useServerForm } from "@/hooks/useServerForm";
import { save } from "@/stores/saving";
import { LinkDialog, type LinkToPassOn } from "./LinkDialog";

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [link, setLink] = useState<LinkToPassOn>();
  const { form, control, submit, busy, error } = useServerForm(
    inviteUser.body,
    { email: "", role: "agent" },
    async (body) => {
      const { email, inviteUrl } = await save(inviteUser, { body });
      if (inviteUrl) return setLink({ kind: "invite", url: inviteUrl, email });
      showToast(t("accounts.users.invite.mailed", { email }));
      onClose();
    }
  );
  const { value: role, onChange: setRole } = useController({ control, name: "role" }).field;

  function inviteAnother() {
    form.reset();
    setLink(undefined);
  }

  if (link) return <LinkDialog {...link} onInviteAnother={inviteAnother} onClose={onClose} />;

  return (
    <ConfirmDialog
      title={t("accounts.users.invite.title")}
      confirmLabel={t("accounts.users.invite.send")}
      busy={busy}
      disabled={!online}
      onConfirm={submit}
      onClose={onClose}
    >
      <ActionError error={error} onRetry={submit} />
      <FormTextField
        autoFocus
        control={control}
        name="email"
        label={t("accounts.fields.email")}
        {...fieldKinds.othersEmail}
        onSubmitEditing={submit}
      />
      <Segmented
        field
        label={t("accounts.users.role")}
        hint={t(`accounts.users.roles.${role}`)}
        options={roles.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
    </ConfirmDialog>
  );
}
