import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useOnline } from "@/hooks/useOnline";
import type { Query } from "@/hooks/useQuery";
import { translateMessage } from "@/i18n/i18n";

/** Says so when the data on screen could not be brought up to date. Offline, the banner does. */
export function RefreshFailure({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online || !query.error || query.data === undefined) return null;
  return (
    <Notice
      tone="warning"
      title={t("connection.notRefreshed")}
      message={translateMessage(query.error.message)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: query.refresh }}
    />
  );
}
