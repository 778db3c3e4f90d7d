import { signIn } from "@staydesk/domain/accounts/signInEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasCode } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { useServerForm } from "@/hooks/useServerForm";
import { openScreen } from "@/navigation/navigate";
import { clientKind } from "@/services/platform";
import { callServer } from "@/stores/server";
import { beginSession } from "@/stores/signIn";
import { fieldKinds } from "./fieldKinds";
import { FormError } from "./FormError";
import { SubmitButton } from "./SubmitButton";

const schema = signIn.body.pick({ email: true, password: true });

type Credentials = { email: string; password: string };

async function enter(body: Credentials & { code?: string }) {
  await beginSession(await callServer(signIn, { body: { ...body, client: clientKind } }));
}

/** E-mail and password and then, if the account has one, the second step. */
export function PasswordSignInForm({ email = "" }: { email?: string }) {
  const { t } = useTranslation();
  const [proven, setProven] = useState<Credentials>();
  const { form, control, submit, busy, error } = useServerForm(
    schema,
    { email, password: "" },
    (credentials) =>
      enter(credentials).catch((failure: unknown) => {
        if (!hasCode(failure, "code_required")) throw failure;
        setProven(credentials);
      })
  );
  if (proven) return <SecondStep credentials={proven} onBack={() => setProven(undefined)} />;

  return (
    <Card>
      <Column gap="lg">
        <FormError error={error} onRetry={submit} />
        <FormTextField
          control={control}
          name="email"
          label={t("accounts.fields.email")}
          {...fieldKinds.email}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <Column gap="xs">
          <FormTextField
            control={control}
            name="password"
            label={t("accounts.fields.password")}
            {...fieldKinds.password}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Row justify="flex-end">
            <Button
              weight="bare"
              size="sm"
              label={t("accounts.signIn.forgot")}
              onPress={() =>
                openScreen("ForgotPassword", { email: form.getValues("email") || undefined })
              }
            />
          </Row>
        </Column>
        <SubmitButton label={t("accounts.signIn.action")} busy={busy} onPress={submit} />
      </Column>
    </Card>
  );
}

const codeSchema = signIn.body.pick({ code: true }).required();

function SecondStep({ credentials, onBack }: { credentials: Credentials; onBack: () => void }) {
  const { t } = useTranslation();
  const [recovery, setRecovery] = useState(false);
  const { control, submit, busy, error } = useServerForm(codeSchema, { code: "" }, ({ code }) =>
    enter({ ...credentials, code })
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
