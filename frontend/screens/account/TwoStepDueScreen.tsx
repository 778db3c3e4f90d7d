import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { TwoStepPanel } from "@/components/account/TwoStepPanel";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { ConnectionBanner } from "@/components/connection/ConnectionBanner";
import { SignOutButton } from "@/components/connection/SignOutButton";
import { useMe } from "@/hooks/useMe";
import { styles } from "./TwoStepDueScreen.styles";

export function TwoStepDueScreen({ onShowCodes }: { onShowCodes: (showing: boolean) => void }) {
  const { t } = useTranslation();
  const { company } = useMe();
  return (
    <SafeAreaView style={styles.page}>
      <ConnectionBanner />
      <AuthScreen
        title={t("accounts.twoStep.title")}
        subtitle={t("accounts.twoStep.due", { company: company.legalName })}
      >
        <TwoStepPanel onShowCodes={onShowCodes} />
        <SignOutButton weight="bare" />
      </AuthScreen>
    </SafeAreaView>
  );
}
