import {
  renewRecoveryCodes,
  stopTwoStep,
  type MySecurity,
} from "@staydesk/domain/accounts/myAccountEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { fieldKinds } from "@/components/auth/fieldKinds";
import { FormError } from "@/components/auth/FormError";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { FormTextField } from "@/components/common/FormTextField";
import { ListRow } from "@/components/common/ListRow";
import { Notice } from "@/components/common/Notice";
import { useOnline } from "@/hooks/useOnline";
import { useServerForm } from "@/hooks/useServerForm";
import { save } from "@/stores/saving";

type Change = "renew" | "stop";

interface TwoStepSettingsProps {
  security: MySecurity;
  onNewCodes: (recoveryCodes: string[]) => void;
}

export function TwoStepSettings({ security, onNewCodes }: TwoStepSettingsProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [change, setChange] = useState<Change>();
  const { twoStepRequired, recoveryCodesLeft } = security;

  async function perform(body: { code: string }) {
    if (change === "stop") await save(stopTwoStep, { body });
    else onNewCodes((await save(renewRecoveryCodes, { body })).recoveryCodes);
    setChange(undefined);
  }

  return (
    <>
      <Notice
        tone="success"
        title={t("accounts.twoStep.isOn")}
        message={twoStepRequired ? t("accounts.twoStep.required") : undefined}
      />
      <Card flush>
        <ListRow
          icon="refresh-outline"
          title={t("accounts.twoStep.renew.action")}
          detail={t("accounts.twoStep.codesLeft", { count: recoveryCodesLeft })}
          disabled={!online}
          onPress={() => setChange("renew")}
        />
        {!twoStepRequired && (
          <ListRow
            icon="lock-open-outline"
            tone="danger"
            title={t("accounts.twoStep.stop.action")}
            disabled={!online}
            onPress={() => setChange("stop")}
          />
        )}
      </Card>
      {change && (
        <CodeDialog change={change} perform={perform} onClose={() => setChange(undefined)} />
      )}
    </>
  );
}

interface CodeDialogProps {
  change: Change;
  perform: (body: { code: string }) => Promise<void>;
  onClose: () => void;
}

function CodeDialog({ change, perform, onClose }: CodeDialogProps) {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useServerForm(stopTwoStep.body, { code: "" }, perform);
  return (
    <ConfirmDialog
      danger={change === "stop"}
      title={t(`accounts.twoStep.${change}.action`)}
      message={t(`accounts.twoStep.${change}.message`)}
      confirmLabel={t(`accounts.twoStep.${change}.confirm`)}
      busy={busy}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormError error={error} onRetry={submit} />
      <FormTextField
        autoFocus
        control={control}
        name="code"
        label={t("accounts.secondStep.app.label")}
        hint={t("accounts.twoStep.codeHint")}
        {...fieldKinds.codeOrRecovery}
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
