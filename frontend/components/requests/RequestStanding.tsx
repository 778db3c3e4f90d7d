import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { formatDate } from "@/utils/dates";
import { overdueText } from "./wording";

interface RequestStandingProps {
  request: CrmRequest;
  /** Left out for a user who may not. */
  reopen?: Omit<ButtonProps, "label">;
}

/** What the clock has done, or will do, to a request. */
export function RequestStanding({ request, reopen }: RequestStandingProps) {
  const { t } = useTranslation();
  const { status, closesAt, overdue, followUpAt } = request;

  if (status === "closed") {
    return (
      <Notice
        tone="neutral"
        icon="archive-outline"
        title={t("requests.detail.closed")}
        message={reopen ? undefined : t("requests.detail.closedHelp")}
        action={reopen && { ...reopen, label: t("requests.detail.reopen") }}
      />
    );
  }
  if (closesAt) {
    const title = t("requests.detail.closesOn", { date: formatDate(closesAt) });
    return <Notice tone="success" title={title} />;
  }
  if (!overdue || !followUpAt) return null;
  return <Notice tone="danger" icon="alarm-outline" title={overdueText(followUpAt)} />;
}
