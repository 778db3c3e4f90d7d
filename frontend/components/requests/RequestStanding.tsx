import { canLeave } from "@staydesk/domain/requests/rules";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useMe } from "@/hooks/useMe";
import { formatDate } from "@/utils/dates";

/** What the clock has done, or will do, to a finished request. */
export function RequestStanding({ request: { status, closesAt } }: { request: CrmRequest }) {
  const { t } = useTranslation();
  const { user } = useMe();

  if (status === "closed") {
    return (
      <Notice
        tone="neutral"
        icon="archive-outline"
        title={t("requests.detail.closed")}
        message={canLeave(user, status) ? undefined : t("requests.detail.closedHelp")}
      />
    );
  }
  if (!closesAt) return null;
  return (
    <Notice tone="success" title={t("requests.detail.closesOn", { date: formatDate(closesAt) })} />
  );
}
