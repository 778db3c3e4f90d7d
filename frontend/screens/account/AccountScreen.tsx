import { getMySecurity } from "@staydesk/domain/accounts/myAccountEndpoints";
import { useTranslation } from "react-i18next";
import { DetailsForm } from "@/components/account/DetailsForm";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { Pill } from "@/components/common/Pill";
import { SignOutButton } from "@/components/connection/SignOutButton";
import { Screen } from "@/components/layout/Screen";
import { useMe } from "@/hooks/useMe";
import { useQuery } from "@/hooks/useQuery";
import { openScreen } from "@/navigation/navigate";

export function AccountScreen() {
  const { t } = useTranslation();
  const { user } = useMe();
  const { data: security } = useQuery(getMySecurity, {});

  return (
    <Screen
      width="form"
      title={t("accounts.me.title")}
      subtitle={user.email}
      actions={<SignOutButton size="sm" />}
    >
      <DetailsForm />
      <Card flush title={t("accounts.me.security")}>
        <ListRow
          icon="key-outline"
          title={t("accounts.password.title")}
          detail={security?.hasPassword === false ? t("accounts.password.none") : undefined}
          onPress={security?.hasPassword === false ? undefined : () => openScreen("Password")}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t("accounts.twoStep.title")}
          trailing={
            security && (
              <Pill
                tone={security.twoStep ? "success" : "neutral"}
                label={t(security.twoStep ? "accounts.twoStep.on" : "accounts.twoStep.off")}
              />
            )
          }
          onPress={() => openScreen("TwoStep")}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t("accounts.devices.title")}
          detail={security && t("accounts.devices.count", { count: security.devices.length })}
          onPress={() => openScreen("Devices")}
        />
      </Card>
    </Screen>
  );
}
