import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useOnline } from "@/hooks/useOnline";
import { useShownDataStore } from "@/stores/shownData";
import { formatDateTime } from "@/utils/dates";
import { RecoveredBooking } from "./RecoveredBooking";

function OfflineBanner() {
  const { t } = useTranslation();
  const oldest = useShownDataStore(({ loads }) => Math.min(...loads.map(({ at }) => at)));
  const message = Number.isFinite(oldest)
    ? t("connection.loadedAt", { time: formatDateTime(new Date(oldest).toISOString()) })
    : t("connection.reconnects");
  return (
    <Notice
      banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t("connection.offline")}
      message={message}
    />
  );
}

/** Runs across the top of every screen when there is something to say about the connection. */
export function ConnectionBanner() {
  return useOnline() ? <RecoveredBooking /> : <OfflineBanner />;
}
