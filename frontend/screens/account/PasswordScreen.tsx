import { changePassword } from "@staydesk/domain/accounts/myAccountEndpoints";
import { useTranslation } from "react-i18next";
import { fieldKinds } from "@/components/auth/fieldKinds";
import { FormError } from "@/components/auth/FormError";
import { NewPasswordField } from "@/components/auth/NewPasswordField";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { Card } from "@/components/common/Card";
import { FormTextField } from "@/components/common/FormTextField";
import { showToast } from "@/components/common/Toast";
import { Screen } from "@/components/layout/Screen";
import { useServerForm } from "@/hooks/useServerForm";
import { useFinish } from "@/navigation/useFinish";
import { save } from "@/stores/saving";

export function PasswordScreen() {
  const { t } = useTranslation();
  const { finishScreen } = useFinish();
  const { form, control, submit, busy, error } = useServerForm(
    changePassword.body,
    { currentPassword: "", newPassword: "" },
    async (body) => {
      await save(changePassword, { body });
      showToast(t("accounts.password.done"));
      finishScreen();
    }
  );

  return (
    <Screen
      width="form"
      title={t("accounts.password.title")}
      subtitle={t("accounts.password.subtitle")}
      footer={<SubmitButton label={t("accounts.password.title")} busy={busy} onPress={submit} />}
    >
      <FormError error={error} onRetry={submit} />
      <Card>
        <FormTextField
          autoFocus
          control={control}
          name="currentPassword"
          label={t("accounts.fields.currentPassword")}
          {...fieldKinds.password}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <NewPasswordField
          control={control}
          name="newPassword"
          label={t("accounts.fields.newPassword")}
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
