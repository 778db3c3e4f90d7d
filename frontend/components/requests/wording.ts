import type { Instant } from "@staydesk/domain/common/dates";
import { priorities, requestLabel, requestStatuses } from "@staydesk/domain/requests/rules";
import { i18n } from "@/i18n/i18n";
import { deviceToday, formatShortDate } from "@/utils/dates";
import { dayOf } from "@/utils/followUps";

/** `#1042 · Acme Tools` */
export const requestByline = ({ number, clientName }: { number: number; clientName: string }) =>
  i18n.t("requests.heading", { label: requestLabel(number), text: clientName });

export const overdueText = (followUpAt: Instant) =>
  dayOf(followUpAt) >= deviceToday()
    ? i18n.t("requests.followUp.dueToday")
    : i18n.t("requests.followUp.overdue", { day: formatShortDate(followUpAt) });

export const statusOptions = () =>
  requestStatuses.map((value) => ({ value, label: i18n.t(`requests.status.${value}`) }));

export const priorityOptions = () =>
  priorities.map((value) => ({ value, label: i18n.t(`requests.priority.${value}`) }));
