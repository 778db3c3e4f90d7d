import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { ActionError } from "@/components/connection/ActionError";
import { useAction } from "@/hooks/useAction";
import { useOnline } from "@/hooks/useOnline";
import { landingFor } from "@/navigation/arrival";
import { pathTo } from "@/navigation/links";
import { openScreen } from "@/navigation/navigate";
import { useSessionStore } from "@/stores/session";
import { startSignOn } from "@/stores/signOn";

async function signOn(email: string) {
  const userId = useSessionStore.getState().me?.user.id;
  const path = pathTo(landingFor(userId ?? "anyone"));
  const link = await startSignOn(email, { path, userId });
  // Android may deliver the same link to the navigator instead, or as well.
  if (link) openScreen("SsoCallback", Object.fromEntries(new URL(link).searchParams));
}

/** `email` is what is known of the address so far, which the page need not ask for again. */
export function SignOnButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, error } = useAction(signOn);
  return (
    <>
      <ActionError error={error} />
      <Button
        size="lg"
        icon="key-outline"
        label={t("accounts.signOn.action")}
        busy={busy}
        disabled={!online}
        onPress={() => void run(email)}
      />
    </>
  );
}
