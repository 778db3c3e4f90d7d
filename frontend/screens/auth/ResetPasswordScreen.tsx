import { previewReset } from "@staydesk/domain/accounts/linkEndpoints";
import { useTranslation } from "react-i18next";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { ResetForm } from "@/components/auth/ResetForm";
import { UnopenedLink } from "@/components/auth/UnopenedLink";
import { useWayOut } from "@/components/auth/useWayOut";
import { Notice } from "@/components/common/Notice";
import { useLinkCall } from "@/hooks/useLinkCall";
import { useSession } from "@/hooks/useSession";
import { openScreen, useParams } from "@/navigation/navigate";
import { callAsNobody } from "@/stores/signIn";

const preview = (token: string) => callAsNobody(previewReset, { body: { token } });

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { token = "" } = useParams("ResetPassword");
  const { me } = useSession();
  const wayOut = useWayOut();
  const { reply: holder, error, retry } = useLinkCall(preview, token);
  const askAgain = {
    label: t("accounts.reset.askAgain"),
    onPress: () => openScreen("ForgotPassword"),
  };

  if (!holder) {
    return (
      <AuthScreen title={t("accounts.forgot.title")}>
        <UnopenedLink kind="reset" error={error} onRetry={retry} instead={me ? wayOut : askAgain} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={t("accounts.reset.title")} subtitle={t("accounts.reset.subtitle")}>
      {me && me.user.email !== holder.email && (
        <Notice message={t("accounts.replaces", { email: me.user.email })} />
      )}
      <ResetForm token={token} email={holder.email} onLeave={wayOut.onPress} />
    </AuthScreen>
  );
}
