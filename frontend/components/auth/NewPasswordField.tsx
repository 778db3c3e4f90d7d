import { MIN_PASSWORD_LENGTH } from "@staydesk/domain/accounts/fields";
import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/common/FormTextField";
import { fieldKinds } from "./fieldKinds";

export function NewPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>
) {
  const { t } = useTranslation();
  const hint = t("accounts.fields.passwordHint", { count: MIN_PASSWORD_LENGTH });
  return <FormTextField hint={hint} {...fieldKinds.newPassword} {...props} />;
}
