import { getCompany } from "@staydesk/domain/accounts/companyEndpoints";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/common/Avatar";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { ListRow } from "@/components/common/ListRow";
import { ProfileCard } from "@/components/company/ProfileCard";
import { SignInRulesCard } from "@/components/company/SignInRulesCard";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { Screen } from "@/components/layout/Screen";
import { useIsWide } from "@/hooks/useIsWide";
import { useMe } from "@/hooks/useMe";
import { useQuery } from "@/hooks/useQuery";
import { openScreen } from "@/navigation/navigate";
import { width } from "@/theme/tokens";

export function CompanyScreen() {
  const { t } = useTranslation();
  const { user, company } = useMe();
  const latest = useQuery(getCompany, {});
  const twoColumns = useIsWide(width.desk);
  const isAdmin = user.role === "admin";

  const people = (
    <Card flush>
      <ListRow
        leading={<Avatar name={user.fullName} />}
        title={t("accounts.me.title")}
        detail={t("accounts.me.summary")}
        onPress={() => openScreen("Account")}
      />
      <ListRow
        icon="people-outline"
        title={t("accounts.users.title")}
        detail={t(`accounts.users.summary.${user.role}`)}
        onPress={() => openScreen("Users")}
      />
      {isAdmin && (
        <ListRow
          icon="receipt-outline"
          title={t("accounts.trail.title")}
          detail={t("accounts.trail.summary")}
          onPress={() => openScreen("Activity")}
        />
      )}
    </Card>
  );
  const profile = <ProfileCard company={latest.data ?? company} editable={isAdmin} />;
  const rules = isAdmin && <SignInRulesCard />;

  return (
    <Screen
      title={t("accounts.company.title")}
      subtitle={t("accounts.company.subtitle")}
      pull={latest}
    >
      <RefreshFailure query={latest} />
      {twoColumns ? (
        <Row gap="lg" align="flex-start">
          <Column fill>{profile}</Column>
          <Column fill gap="lg">
            {people}
            {rules}
          </Column>
        </Row>
      ) : (
        <>
          {people}
          {profile}
          {rules}
        </>
      )}
    </Screen>
  );
}
