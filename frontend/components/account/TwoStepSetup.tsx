import {
  confirmTwoStep,
  startTwoStep,
  type TwoStepSecret,
} from "@staydesk/domain/accounts/myAccountEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { fieldKinds } from "@/components/auth/fieldKinds";
import { FormError } from "@/components/auth/FormError";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { Button, type ButtonProps } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { Text } from "@/components/common/Text";
import { showToast } from "@/components/common/Toast";
import { useIsWide } from "@/hooks/useIsWide";
import { useServerForm } from "@/hooks/useServerForm";
import { isBrowser } from "@/services/platform";
import { save } from "@/stores/saving";
import { QrCode } from "./QrCode";
import { CopyButton, Secret } from "./Secret";

interface TwoStepSetupProps {
  hasPassword: boolean;
  onTurnedOn: (recoveryCodes: string[]) => void;
}

export function TwoStepSetup({ hasPassword, onTurnedOn }: TwoStepSetupProps) {
  const { t } = useTranslation();
  const [offer, setOffer] = useState<TwoStepSecret>();
  const { control, submit, busy, error } = useServerForm(
    startTwoStep.body,
    hasPassword ? { currentPassword: "" } : {},
    async (body) => setOffer(await save(startTwoStep, { body }))
  );
  if (offer) {
    return (
      <>
        <AddToApp {...offer} />
        <FirstCode onTurnedOn={onTurnedOn} />
      </>
    );
  }

  return (
    <Card>
      <Column gap="lg">
        <Text>{t("accounts.twoStep.why")}</Text>
        <FormError error={error} onRetry={submit} />
        {hasPassword && (
          <FormTextField
            autoFocus
            control={control}
            name="currentPassword"
            label={t("accounts.fields.currentPassword")}
            {...fieldKinds.password}
            onSubmitEditing={submit}
          />
        )}
        <StepButton label={t("accounts.twoStep.start")} busy={busy} onPress={submit} />
      </Column>
    </Card>
  );
}

function StepButton(button: ButtonProps) {
  return (
    <Column align={useIsWide() ? "flex-end" : "stretch"}>
      <SubmitButton {...button} />
    </Column>
  );
}

function AddToApp({ secret, uri }: TwoStepSecret) {
  const { t } = useTranslation();
  // A phone cannot scan its own screen.
  const isHandheld = !useIsWide() || !isBrowser;
  const openApp = () =>
    Linking.openURL(uri).catch(() => showToast(t("accounts.twoStep.noApp"), "warning"));
  return (
    <Card title={t("accounts.twoStep.scan")}>
      <Text tone="muted">{t("accounts.twoStep.scanHelp")}</Text>
      <Column align="center">
        <QrCode text={uri} label={t("accounts.twoStep.qr")} />
      </Column>
      <Secret text={secret.replace(/.{4}(?!$)/g, "$& ")} />
      <Row wrap>
        <CopyButton size="sm" text={secret} label={t("accounts.twoStep.copyKey")} />
        {isHandheld && <Button size="sm" label={t("accounts.twoStep.openApp")} onPress={openApp} />}
      </Row>
    </Card>
  );
}

function FirstCode({ onTurnedOn }: Pick<TwoStepSetupProps, "onTurnedOn">) {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useServerForm(
    confirmTwoStep.body,
    { code: "" },
    async (body) => onTurnedOn((await save(confirmTwoStep, { body })).recoveryCodes)
  );
  return (
    <Card title={t("accounts.twoStep.confirm")}>
      <FormError error={error} onRetry={submit} />
      <FormTextField
        control={control}
        name="code"
        label={t("accounts.secondStep.app.label")}
        hint={t("accounts.secondStep.app.hint")}
        {...fieldKinds.code}
        onSubmitEditing={submit}
      />
      <StepButton label={t("accounts.twoStep.turnOn")} busy={busy} onPress={submit} />
    </Card>
  );
}
