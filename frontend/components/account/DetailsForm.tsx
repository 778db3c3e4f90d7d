import { fullName, phone } from "@staydesk/domain/accounts/fields";
import { changeMyDetails } from "@staydesk/domain/accounts/myAccountEndpoints";
import { useEffect, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { fieldKinds } from "@/components/auth/fieldKinds";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { FormTextField } from "@/components/common/FormTextField";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { useMe } from "@/hooks/useMe";
import { useServerForm } from "@/hooks/useServerForm";
import { save } from "@/stores/saving";
import { setMe } from "@/stores/session";

const schema = z.object({ fullName, phone });

export function DetailsForm() {
  const { t } = useTranslation();
  const { user } = useMe();
  const saved = useMemo(() => ({ fullName: user.fullName, phone: user.phone ?? "" }), [user]);
  const { form, control, submit, busy, error } = useServerForm(schema, saved, async (body) => {
    setMe(await save(changeMyDetails, { body }));
    showToast(t("accounts.me.saved"));
  });
  // A change made on another device fills the field that this one has left alone.
  useEffect(() => form.reset(saved, { keepDirtyValues: true }), [form, saved]);
  const typed = useWatch({ control });
  const isDirty = typed.fullName?.trim() !== saved.fullName || typed.phone?.trim() !== saved.phone;

  return (
    <Card title={t("accounts.me.details")}>
      <ActionError error={error} onRetry={submit} />
      <FormTextField
        control={control}
        name="fullName"
        label={t("accounts.fields.fullName")}
        {...fieldKinds.name}
        onSubmitEditing={submit}
      />
      <FormTextField
        optional
        control={control}
        name="phone"
        label={t("accounts.fields.phone")}
        {...fieldKinds.phone}
        onSubmitEditing={submit}
      />
      <Row justify="flex-end">
        <SubmitButton
          size="md"
          label={t("common.save")}
          disabled={!isDirty}
          busy={busy}
          onPress={submit}
        />
      </Row>
      <LeaveGuard when={isDirty} />
    </Card>
  );
}
