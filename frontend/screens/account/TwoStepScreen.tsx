import { useTranslation } from "react-i18next";
import { TwoStepPanel } from "@/components/account/TwoStepPanel";
import { Screen } from "@/components/layout/Screen";

export function TwoStepScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      width="form"
      title={t("accounts.twoStep.title")}
      subtitle={t("accounts.twoStep.subtitle")}
    >
      <TwoStepPanel />
    </Screen>
  );
}
