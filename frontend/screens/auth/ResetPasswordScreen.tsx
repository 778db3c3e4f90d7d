import { MIN_PASSWORD_LENGTH } from "@staydesk/domain/accounts/fields";
import { resetPassword } from "@staydesk/domain/accounts/linkEndpoints";
import { useTranslation } from "react-i18next";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { fieldKinds } from "@/components/auth/fieldKinds";
import { FormError } from "@/components/auth/FormError";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Column } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { showToast } from "@/components/common/Toast";
import { useServerForm } from "@/hooks/useServerForm";
import { useSession } from "@/hooks/useSession";
import { refusalText } from "@/i18n/i18n";
import { openScreen, useParams } from "@/navigation/navigate";
import { callServer } from "@/stores/server";
import { signOutByHand } from "@/stores/signIn";

const schema = resetPassword.body.pick({ password: true });

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { token = "" } = useParams("ResetPassword");
  const { signedIn } = useSession();
  const { control, submit, busy, error } = useServerForm(schema, { password: "" }, async (body) => {
    await callServer(resetPassword, { body: { ...body, token } });
    showToast(t("accounts.reset.done"));
    if (signedIn) await signOutByHand();
    else openScreen("SignIn");
  });
  const askAgain = {
    label: t("accounts.reset.askAgain"),
    onPress: () => openScreen("ForgotPassword"),
  };

  return (
    <AuthScreen title={t("accounts.reset.title")} subtitle={t("accounts.reset.subtitle")}>
      <Card>
        {!token || error?.code === "link_expired" ? (
          <EmptyState
            icon="time-outline"
            tone="warning"
            title={refusalText("link_expired")}
            action={signedIn ? undefined : askAgain}
          />
        ) : (
          <Column gap="lg">
            <FormError error={error} onRetry={submit} />
            <FormTextField
              control={control}
              name="password"
              label={t("accounts.fields.newPassword")}
              hint={t("accounts.fields.passwordHint", { count: MIN_PASSWORD_LENGTH })}
              {...fieldKinds.newPassword}
              onSubmitEditing={submit}
            />
            <SubmitButton label={t("accounts.reset.action")} busy={busy} onPress={submit} />
          </Column>
        )}
      </Card>
    </AuthScreen>
  );
}
