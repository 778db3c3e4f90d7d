import { resetPassword } from "@staydesk/domain/accounts/linkEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { TextField } from "@/components/common/TextField";
import { showToast } from "@/components/common/Toast";
import { useServerForm } from "@/hooks/useServerForm";
import { callAsNobody, signInDespite, signInWith, type Credentials } from "@/stores/signIn";
import { fieldKinds } from "./fieldKinds";
import { FormError } from "./FormError";
import { NewPasswordField } from "./NewPasswordField";
import { SecondStep } from "./SecondStep";
import { SubmitButton } from "./SubmitButton";

const schema = resetPassword.body.pick({ password: true });

interface ResetFormProps {
  token: string;
  email: string;
  onLeave: () => void;
}

/** Sets the password and then signs in with it in the usual way, second step included. */
export function ResetForm({ token, email, onLeave }: ResetFormProps) {
  const { t } = useTranslation();
  const [proven, setProven] = useState<Credentials>();
  const { control, submit, busy, error } = useServerForm(
    schema,
    { password: "" },
    async ({ password }) => {
      const credentials = { email, password };
      const goOn = (isIn: boolean) => isIn || setProven(credentials);
      try {
        await callAsNobody(resetPassword, { body: { password, token } });
      } catch (refusal) {
        return goOn(await signInDespite(refusal, credentials));
      }
      showToast(t("accounts.password.done"));
      // The link is spent, so this form is of no use after a sign-in that fails.
      await signInWith(credentials).then(goOn, onLeave);
    }
  );
  if (proven) return <SecondStep credentials={proven} onBack={onLeave} />;

  return (
    <Card>
      <Column gap="lg">
        <FormError error={error} onRetry={submit} />
        <TextField
          readOnly
          label={t("accounts.fields.email")}
          value={email}
          {...fieldKinds.email}
        />
        <NewPasswordField
          autoFocus
          control={control}
          name="password"
          label={t("accounts.fields.newPassword")}
          onSubmitEditing={submit}
        />
        <SubmitButton label={t("accounts.reset.action")} busy={busy} onPress={submit} />
      </Column>
    </Card>
  );
}
