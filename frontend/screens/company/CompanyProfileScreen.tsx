import {
  changeCompany,
  getCompany,
  profileSchema,
} from "@staydesk/domain/accounts/companyEndpoints";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import type { z } from "zod";
import { hasCode } from "@/api/errors";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { Notice } from "@/components/common/Notice";
import { showToast } from "@/components/common/Toast";
import { ProfileCard } from "@/components/company/ProfileCard";
import { ProfileFields } from "@/components/company/ProfileFields";
import { ActionError } from "@/components/connection/ActionError";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { Screen } from "@/components/layout/Screen";
import { useMe } from "@/hooks/useMe";
import { useQuery } from "@/hooks/useQuery";
import { useSeen } from "@/hooks/useSeen";
import { useServerForm } from "@/hooks/useServerForm";
import { refusalText } from "@/i18n/i18n";
import { useFinish } from "@/navigation/useFinish";
import { save } from "@/stores/saving";
import { refreshMe } from "@/stores/server";

export function CompanyProfileScreen() {
  const { t } = useTranslation();
  const { finishScreen } = useFinish();
  const me = useMe();
  const company = useQuery(getCompany, {}).data ?? me.company;
  const { form, control, submit, busy, error } = useServerForm(
    profileSchema,
    profileSchema.parse(company),
    send
  );
  const { reset, formState } = form;
  const isEdited = Object.keys(formState.dirtyFields).length > 0;
  const isConflict = error?.code === "version_conflict";
  const { seen, catchUp } = useSeen(company, isEdited);

  async function send(profile: z.output<typeof profileSchema>) {
    await save(changeCompany, { body: { ...profile, version: seen.version } }).catch((refusal) => {
      if (hasCode(refusal, "version_conflict")) catchUp();
      throw refusal;
    });
    await refreshMe();
    showToast(t("accounts.company.saved"));
    finishScreen();
  }

  // A colleague's changes fill the fields that this user has left alone.
  useEffect(() => reset(profileSchema.parse(company), { keepDirtyValues: true }), [reset, company]);

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (error) scroller.current?.scrollToEnd();
  }, [error]);

  const title = t("accounts.company.editProfile");
  if (me.user.role !== "admin") {
    return (
      <Screen width="form" title={title}>
        <ProfileCard company={company} editable={false} />
      </Screen>
    );
  }
  return (
    <Screen
      width="form"
      title={title}
      scrollRef={scroller}
      footer={<SubmitButton label={t("common.save")} busy={busy} onPress={submit} />}
    >
      <ProfileFields control={control} onSubmit={submit} />
      {isConflict && <ProfileCard company={company} editable={false} />}
      {isConflict ? (
        <Notice
          tone="warning"
          title={refusalText("version_conflict")}
          message={t("accounts.company.conflict")}
        />
      ) : (
        <ActionError error={error} onRetry={submit} />
      )}
      <LeaveGuard when={isEdited} />
    </Screen>
  );
}
