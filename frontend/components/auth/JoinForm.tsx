import { acceptInvite } from "@staydesk/domain/accounts/linkEndpoints";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { TextField } from "@/components/common/TextField";
import { useServerForm } from "@/hooks/useServerForm";
import { clientKind } from "@/services/platform";
import { beginSession, callAsNobody, signInDespite } from "@/stores/signIn";
import { fieldKinds } from "./fieldKinds";
import { FormError } from "./FormError";
import { NewPasswordField } from "./NewPasswordField";
import { SubmitButton } from "./SubmitButton";

const schema = acceptInvite.body.pick({ fullName: true, password: true });

export function JoinForm({ token, email }: { token: string; email: string }) {
  const { t } = useTranslation();
  const { form, control, submit, busy, error } = useServerForm(
    schema,
    { fullName: "", password: "" },
    async (values) => {
      const body = { ...values, token, client: clientKind } as const;
      await callAsNobody(acceptInvite, { body }).then(beginSession, (refusal) =>
        signInDespite(refusal, { email, password: values.password })
      );
    }
  );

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
        <FormTextField
          autoFocus
          control={control}
          name="fullName"
          label={t("accounts.fields.fullName")}
          {...fieldKinds.name}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t("accounts.fields.password")}
          onSubmitEditing={submit}
        />
        <SubmitButton label={t("accounts.join.action")} busy={busy} onPress={submit} />
      </Column>
    </Card>
  );
}
