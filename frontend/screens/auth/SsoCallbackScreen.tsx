import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { AuthScreen } from "@/components/auth/AuthScreen";
import { Button } from "@/components/common/Button";
import { SkeletonRows } from "@/components/common/Skeleton";
import { ActionError } from "@/components/connection/ActionError";
import { useLinkCall } from "@/hooks/useLinkCall";
import { rememberPlace } from "@/navigation/arrival";
import { placeAt } from "@/navigation/links";
import { openScreen, useParams } from "@/navigation/navigate";
import { beginSession } from "@/stores/signIn";
import { finishSignOn } from "@/stores/signOn";

export function SsoCallbackScreen() {
  const { t } = useTranslation();
  const { code = "", state } = useParams("SsoCallback");
  const finish = useCallback(
    async (code: string) => {
      const { signedIn, destination } = await finishSignOn({ code, state });
      rememberPlace(placeAt(destination.path), destination.userId);
      await beginSession(signedIn);
    },
    [state]
  );
  const { error } = useLinkCall(finish, code);

  return (
    <AuthScreen title={t("accounts.signOn.title")}>
      {error ? (
        <>
          <ActionError error={error} />
          <Button size="lg" label={t("accounts.toSignIn")} onPress={() => openScreen("SignIn")} />
        </>
      ) : (
        <SkeletonRows count={1} />
      )}
    </AuthScreen>
  );
}
