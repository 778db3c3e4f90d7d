import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { TwoStepPanel } from "@/components/account/TwoStepPanel";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { ConnectionBanner } from "@/components/connection/ConnectionBanner";
import { SignOutButton } from "@/components/connection/SignOutButton";
import { useMe } from "@/hooks/useMe";
import { styles } from "./TwoStepDueScreen.styles";

export function TwoStepDueScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { company, twoStepDue } = useMe();
  return (
    <SafeAreaView style={styles.page}>
      <ConnectionBanner />
      <AuthScreen
        title={t("accounts.twoStep.title")}
        subtitle={
          twoStepDue ? t("accounts.twoStep.due", { company: company.legalName }) : undefined
        }
      >
        <TwoStepPanel onDone={onDone} />
        <SignOutButton weight="bare" />
      </AuthScreen>
    </SafeAreaView>
  );
}
