import {
  changeCompany,
  getCompany,
  profileSchema,
} from "@staydesk/domain/accounts/companyEndpoints";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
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
  // A quiet reload must not let a save pass over a colleague's change before the user is told.
  const [seenVersion, setSeenVersion] = useState(company.version);
  const { form, control, submit, busy, error } = useServerForm(
    profileSchema,
    profileSchema.parse(company),
    async (profile) => {
      await save(changeCompany, { body: { ...profile, version: seenVersion } });
      await refreshMe();
      showToast(t("accounts.company.saved"));
      finishScreen();
    }
  );
  const { reset, formState } = form;
  const isEdited = Object.keys(formState.dirtyFields).length > 0;
  const isConflict = error?.code === "version_conflict";
  if (seenVersion !== company.version && (isConflict || !isEdited)) setSeenVersion(company.version);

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
