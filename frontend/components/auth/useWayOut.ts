import { useTranslation } from "react-i18next";
import { useSession } from "@/hooks/useSession";
import { openScreen } from "@/navigation/navigate";

/** The button that leaves a link's screen, which opens whether or not somebody is signed in. */
export function useWayOut() {
  const { t } = useTranslation();
  return useSession().signedIn
    ? { label: t("accounts.toApp"), onPress: () => openScreen("Search") }
    : { label: t("accounts.toSignIn"), onPress: () => openScreen("SignIn") };
}
