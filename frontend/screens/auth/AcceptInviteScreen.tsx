import { previewInvite } from "@staydesk/domain/accounts/linkEndpoints";
import { useTranslation } from "react-i18next";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { JoinForm } from "@/components/auth/JoinForm";
import { SignOnButton } from "@/components/auth/SignOnButton";
import { UnopenedLink } from "@/components/auth/UnopenedLink";
import { useWayOut } from "@/components/auth/useWayOut";
import { Notice } from "@/components/common/Notice";
import { useLinkCall } from "@/hooks/useLinkCall";
import { useSession } from "@/hooks/useSession";
import { useParams } from "@/navigation/navigate";
import { callAsNobody } from "@/stores/signIn";

const preview = (token: string) => callAsNobody(previewInvite, { body: { token } });

export function AcceptInviteScreen() {
  const { t } = useTranslation();
  const { token = "" } = useParams("AcceptInvite");
  const { me } = useSession();
  const wayOut = useWayOut();
  const { reply: invite, error, retry } = useLinkCall(preview, token);

  if (!invite) {
    return (
      <AuthScreen title={t("accounts.join.plainTitle")}>
        <UnopenedLink kind="invite" error={error} onRetry={retry} instead={wayOut} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={t("accounts.join.title", { company: invite.companyName })}
      subtitle={t(`accounts.join.as.${invite.role}`)}
    >
      {me && <Notice message={t("accounts.replaces", { email: me.user.email })} />}
      <JoinForm token={token} email={invite.email} />
      {invite.singleSignOn && !me && <SignOnButton email={invite.email} />}
    </AuthScreen>
  );
}
