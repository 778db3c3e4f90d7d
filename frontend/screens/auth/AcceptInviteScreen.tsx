import { previewInvite } from "@staydesk/domain/accounts/linkEndpoints";
import type { ReplyOf } from "@staydesk/domain/common/endpoint";
import { useTranslation } from "react-i18next";
import { isDefinite } from "@/api/errors";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { FormError } from "@/components/auth/FormError";
import { JoinForm } from "@/components/auth/JoinForm";
import { SignOnButton } from "@/components/auth/SignOnButton";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Notice } from "@/components/common/Notice";
import { SkeletonRows } from "@/components/common/Skeleton";
import { useLinkCall } from "@/hooks/useLinkCall";
import { useSession } from "@/hooks/useSession";
import { openScreen, useParams } from "@/navigation/navigate";
import { callServer } from "@/stores/server";

const preview = (token: string) => callServer(previewInvite, { body: { token } });

export function AcceptInviteScreen() {
  const { t } = useTranslation();
  const { token = "" } = useParams("AcceptInvite");
  const { signedIn } = useSession();
  const { reply: invite, error, retry } = useLinkCall(preview, token);
  if (invite) return <Invitation token={token} invite={invite} />;

  const leave = signedIn
    ? { label: t("accounts.join.toApp"), onPress: () => openScreen("Search") }
    : { label: t("accounts.toSignIn"), onPress: () => openScreen("SignIn") };
  return (
    <AuthScreen title={t("accounts.join.plainTitle")}>
      {!error && <SkeletonRows count={2} />}
      {isDefinite(error) ? (
        <Card>
          <EmptyState
            icon="mail-open-outline"
            tone="warning"
            title={t("accounts.join.dead")}
            message={t("accounts.join.deadHelp")}
            action={leave}
          />
        </Card>
      ) : (
        <FormError error={error} onRetry={retry} />
      )}
    </AuthScreen>
  );
}

function Invitation({ token, invite }: { token: string; invite: ReplyOf<typeof previewInvite> }) {
  const { t } = useTranslation();
  const { me } = useSession();
  return (
    <AuthScreen
      title={t("accounts.join.title", { company: invite.companyName })}
      subtitle={t(`accounts.join.as.${invite.role}`)}
    >
      {me && <Notice message={t("accounts.join.replaces", { email: me.user.email })} />}
      <JoinForm token={token} email={invite.email} />
      {invite.singleSignOn && !me && <SignOnButton />}
    </AuthScreen>
  );
}
