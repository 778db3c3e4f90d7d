import { useTranslation } from "react-i18next";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { SignInForm } from "@/components/auth/SignInForm";
import { Notice } from "@/components/common/Notice";
import { refusalText } from "@/i18n/i18n";
import { useSessionStore } from "@/stores/session";

export function SignInScreen() {
  const { t } = useTranslation();
  const { endReason, me } = useSessionStore();
  const timedOut = endReason === "idle" || endReason === "expired";

  return (
    <AuthScreen title={t("accounts.signIn.title")} subtitle={t("accounts.signIn.subtitle")}>
      {endReason === "restricted" && (
        <Notice tone="danger" title={refusalText("access_restricted")} />
      )}
      {timedOut && <Notice icon="time-outline" message={t(`accounts.signIn.${endReason}`)} />}
      <SignInForm knownEmail={timedOut ? me?.user.email : undefined} />
    </AuthScreen>
  );
}
