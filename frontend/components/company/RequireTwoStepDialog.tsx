import { changeSecurity } from "@staydesk/domain/accounts/companyEndpoints";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Skeleton } from "@/components/common/Skeleton";
import { Text } from "@/components/common/Text";
import { ActionError } from "@/components/connection/ActionError";
import { QueryView } from "@/components/connection/QueryView";
import { useEveryUser } from "@/hooks/useEveryUser";
import { useMe } from "@/hooks/useMe";
import { useMutation } from "@/hooks/useMutation";
import { openScreen } from "@/navigation/navigate";

/** Says whom the rule will interrupt. An admin without two-step sign-in is led to set it up. */
export function RequireTwoStepDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const users = useEveryUser();
  const { run, busy, error } = useMutation(changeSecurity);
  const lacking = users.items.filter(({ status, twoStep }) => status === "active" && !twoStep);
  const step = lacking.some(({ id }) => id === user.id) ? "ownFirst" : "others";

  async function confirm() {
    if (step === "ownFirst") openScreen("TwoStep");
    else if (!(await run({ body: { requireTwoStep: true } })).ok) return;
    onClose();
  }

  return (
    <ConfirmDialog
      title={t("accounts.rules.require")}
      confirmLabel={t(`accounts.rules.${step}.confirm`)}
      disabled={!users.data}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      <QueryView query={users} skeleton={<Skeleton />}>
        {() => (
          <Text tone="muted">{t(`accounts.rules.${step}.message`, { count: lacking.length })}</Text>
        )}
      </QueryView>
      <ActionError error={error} />
    </ConfirmDialog>
  );
}
