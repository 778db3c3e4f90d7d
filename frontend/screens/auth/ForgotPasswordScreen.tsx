import { forgotPassword } from "@staydesk/domain/accounts/linkEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { fieldKinds } from "@/components/auth/fieldKinds";
import { FormError } from "@/components/auth/FormError";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Column } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { useServerForm } from "@/hooks/useServerForm";
import { openScreen, useParams } from "@/navigation/navigate";
import { callAsNobody } from "@/stores/signIn";

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = "" } = useParams("ForgotPassword");
  const [outcome, setOutcome] = useState<"mailed" | "noMail">();
  const { control, submit, busy, error } = useServerForm(
    forgotPassword.body,
    { email },
    async (body) => {
      const { byMail } = await callAsNobody(forgotPassword, { body });
      setOutcome(byMail ? "mailed" : "noMail");
    }
  );

  return (
    <AuthScreen title={t("accounts.forgot.title")}>
      <Card>
        {outcome ? (
          <EmptyState
            icon={outcome === "mailed" ? "mail-outline" : "people-outline"}
            title={t(`accounts.forgot.${outcome}.title`)}
            message={t(`accounts.forgot.${outcome}.message`)}
            action={{ label: t("accounts.toSignIn"), onPress: () => openScreen("SignIn") }}
          />
        ) : (
          <Column gap="lg">
            <FormError error={error} onRetry={submit} />
            <FormTextField
              autoFocus
              control={control}
              name="email"
              label={t("accounts.fields.email")}
              {...fieldKinds.email}
              onSubmitEditing={submit}
            />
            <SubmitButton label={t("accounts.forgot.action")} busy={busy} onPress={submit} />
          </Column>
        )}
      </Card>
    </AuthScreen>
  );
}
