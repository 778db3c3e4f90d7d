import { getUser, type Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { DetailRow } from "@/components/common/DetailRow";
import { Notice } from "@/components/common/Notice";
import { lastActiveOf, nameOf, StatusPill, twoStepOf } from "@/components/company/Colleague";
import { ManageColleague } from "@/components/company/ManageColleague";
import { WorkLeftBehind } from "@/components/company/WorkLeftBehind";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { useMe } from "@/hooks/useMe";
import { useQuery } from "@/hooks/useQuery";
import { useParams } from "@/navigation/navigate";
import { formatDateTime } from "@/utils/dates";

export function UserScreen() {
  const { t } = useTranslation();
  const isAdmin = useMe().user.role === "admin";
  const user = useQuery(getUser, { params: useParams("User") });

  return (
    <Screen
      width="form"
      title={user.data ? nameOf(user.data) : t("accounts.users.one")}
      pull={user}
    >
      <QueryView query={user}>
        {(colleague) => (
          <>
            {isAdmin && colleague.mailDelayed && (
              <Notice tone="warning" message={t("accounts.users.mailDelayed")} />
            )}
            {isAdmin && colleague.status === "deactivated" && (
              <WorkLeftBehind colleague={colleague} />
            )}
            <Particulars {...colleague} />
            {isAdmin && <ManageColleague colleague={colleague} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Particulars(colleague: Colleague) {
  const { t } = useTranslation();
  const { email, phone, role, inviteExpiresAt, lastActiveAt } = colleague;
  return (
    <Card>
      <DetailRow label={t("accounts.users.status")}>
        <StatusPill {...colleague} />
      </DetailRow>
      <DetailRow label={t("accounts.users.role")}>{t(`common.roles.${role}`)}</DetailRow>
      <DetailRow label={t("accounts.users.email")}>{email}</DetailRow>
      {!!phone && <DetailRow label={t("accounts.fields.phone")}>{phone}</DetailRow>}
      {!!inviteExpiresAt && (
        <DetailRow label={t("accounts.users.inviteExpires")}>
          {formatDateTime(inviteExpiresAt)}
        </DetailRow>
      )}
      {!!lastActiveAt && (
        <>
          <DetailRow label={t("accounts.users.lastActive")}>{lastActiveOf(colleague)}</DetailRow>
          <DetailRow label={t("accounts.twoStep.title")}>{twoStepOf(colleague)}</DetailRow>
        </>
      )}
    </Card>
  );
}
