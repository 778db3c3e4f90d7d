import { signIn } from "@staydesk/domain/accounts/signInEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { useServerForm } from "@/hooks/useServerForm";
import { signInWith, type Credentials } from "@/stores/signIn";
import { fieldKinds } from "./fieldKinds";
import { FormError } from "./FormError";
import { SubmitButton } from "./SubmitButton";

const schema = signIn.body.pick({ code: true }).required();

interface SecondStepProps {
  credentials: Credentials;
  onBack: () => void;
}

export function SecondStep({ credentials, onBack }: SecondStepProps) {
  const { t } = useTranslation();
  const [recovery, setRecovery] = useState(false);
  const { control, submit, busy, error } = useServerForm(schema, { code: "" }, ({ code }) =>
    signInWith({ ...credentials, code })
  );
  const kind = recovery ? "recovery" : "app";

  return (
    <Card title={t("accounts.twoStep.title")}>
      <Column gap="lg">
        <FormError error={error} onRetry={submit} />
        <FormTextField
          key={kind}
          autoFocus
          control={control}
          name="code"
          label={t(`accounts.secondStep.${kind}.label`)}
          hint={t(`accounts.secondStep.${kind}.hint`)}
          {...(recovery ? fieldKinds.codeOrRecovery : fieldKinds.code)}
          onSubmitEditing={submit}
        />
        <SubmitButton label={t("accounts.signIn.action")} busy={busy} onPress={submit} />
        <Row wrap justify="space-between">
          <Button weight="bare" size="sm" label={t("common.back")} onPress={onBack} />
          <Button
            weight="bare"
            size="sm"
            label={t(`accounts.secondStep.${kind}.other`)}
            onPress={() => setRecovery(!recovery)}
          />
        </Row>
      </Column>
    </Card>
  );
}
