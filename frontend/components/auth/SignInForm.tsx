import { signIn } from "@staydesk/domain/accounts/signInEndpoints";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { useServerForm } from "@/hooks/useServerForm";
import { openScreen } from "@/navigation/navigate";
import { signInWith, type Credentials } from "@/stores/signIn";
import { fieldKinds } from "./fieldKinds";
import { FormError } from "./FormError";
import { SecondStep } from "./SecondStep";
import { SignOnButton } from "./SignOnButton";
import { SubmitButton } from "./SubmitButton";

const schema = signIn.body.pick({ email: true, password: true });

/** The ways in and then, if the account has one, the second step. */
export function SignInForm({ knownEmail = "" }: { knownEmail?: string }) {
  const { t } = useTranslation();
  // On a phone the keyboard would cover the single sign-on button.
  const takesFocus = useIsWide();
  const [proven, setProven] = useState<Credentials>();
  const { form, control, submit, busy, error } = useServerForm(
    schema,
    { email: knownEmail, password: "" },
    async (credentials) => {
      if (!(await signInWith(credentials))) setProven(credentials);
    }
  );
  const email = useWatch({ control, name: "email" }).trim();
  if (proven) return <SecondStep credentials={proven} onBack={() => setProven(undefined)} />;

  return (
    <>
      <Card>
        <Column gap="lg">
          <FormError error={error} onRetry={submit} />
          <FormTextField
            autoFocus={takesFocus && !knownEmail}
            control={control}
            name="email"
            label={t("accounts.fields.email")}
            {...fieldKinds.email}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <Column gap="xs">
            <FormTextField
              autoFocus={takesFocus && !!knownEmail}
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
                onPress={() => openScreen("ForgotPassword", { email: email || undefined })}
              />
            </Row>
          </Column>
          <SubmitButton label={t("accounts.signIn.action")} busy={busy} onPress={submit} />
        </Column>
      </Card>
      <SignOnButton email={email} />
      <Text variant="small" tone="muted" align="center">
        {t("accounts.signIn.closed")}
      </Text>
    </>
  );
}
