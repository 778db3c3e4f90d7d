import type { StatusEvent } from "@staydesk/domain/common/history";
import { priorities, requestStatuses } from "@staydesk/domain/requests/rules";
import type { CrmRequest, RequestEvent } from "@staydesk/domain/requests/schemas";
import { reservationStatuses } from "@staydesk/domain/reservations/rules";
import type { IconName } from "@/components/common/Icon";
import { statusLooks } from "@/components/reservations/ReservationStatusPill";
import { i18n } from "@/i18n/i18n";
import type { Tone } from "@/theme/palettes";
import { formatDate, formatDateTime } from "@/utils/dates";
import { requestLooks } from "./RequestStatusPill";

interface Look {
  icon: IconName;
  tone?: Tone;
  title: string;
}

export interface TimelineEntry extends Look {
  at: string;
  detail: string;
  /** A comment's text. */
  body?: string;
}

const oneOf = <Value>(values: readonly Value[], value: unknown) =>
  values.find((it) => it === value);

function statusLook({ fromStatus, toStatus }: StatusEvent): Look {
  const status = oneOf(requestStatuses, toStatus);
  if (!fromStatus || !status) return { icon: "add", title: i18n.t("requests.timeline.logged") };
  const title = i18n.t("requests.timeline.status", { status: i18n.t(`requests.status.${status}`) });
  return { ...requestLooks[status], title };
}

function eventLook({ kind, value }: RequestEvent): Look {
  switch (kind) {
    case "assignee": {
      const title = value
        ? i18n.t("requests.timeline.assigned", { name: value })
        : i18n.t("requests.unassigned");
      return { icon: "person-outline", title };
    }
    case "priority": {
      const priority = i18n.t(`requests.priority.${oneOf(priorities, value) ?? "normal"}`);
      return { icon: "flag-outline", title: i18n.t("requests.timeline.priority", { priority }) };
    }
    case "followUp": {
      const title = value
        ? i18n.t("requests.timeline.followUp", { day: formatDate(value) })
        : i18n.t("requests.timeline.followUpRemoved");
      return { icon: "alarm-outline", title };
    }
    case "visibility":
      return value === "own"
        ? { icon: "lock-closed-outline", title: i18n.t("requests.timeline.madePrivate") }
        : { icon: "people-outline", title: i18n.t("requests.timeline.shared") };
    case "edited":
      return { icon: "create-outline", title: i18n.t("requests.timeline.edited") };
    case "linked":
    case "unlinked":
      return {
        icon: kind === "linked" ? "link-outline" : "unlink-outline",
        title: i18n.t(`requests.timeline.${kind}`, { number: value ?? "" }),
      };
  }
}

function reservationLook(number: string, { fromStatus, toStatus }: StatusEvent): Look {
  const status = toStatus === fromStatus ? undefined : oneOf(reservationStatuses, toStatus);
  return {
    icon: "bed-outline",
    tone: status && statusLooks[status].tone,
    title: i18n.t(`requests.timeline.reservation.${status ?? "changed"}`, { number }),
  };
}

function entryOf(look: Look, { byName, at }: StatusEvent | RequestEvent): TimelineEntry {
  const name = byName ?? i18n.t("common.system");
  return {
    ...look,
    at,
    detail: i18n.t("requests.timeline.byline", { name, time: formatDateTime(at) }),
  };
}

/** All that happened to a request and to its reservations, oldest first. */
export function timelineEntries({ history, events, reservations, comments }: CrmRequest) {
  const entries: TimelineEntry[] = [
    ...history.map((event) => entryOf(statusLook(event), event)),
    ...reservations.flatMap((linked) =>
      "private" in linked
        ? []
        : linked.history.map((event) => entryOf(reservationLook(linked.number, event), event))
    ),
    ...events.map((event) => entryOf(eventLook(event), event)),
    ...comments.map(({ authorName, createdAt, body }) => ({
      icon: "chatbubble-outline" as const,
      tone: "accent" as const,
      title: authorName,
      detail: formatDateTime(createdAt),
      at: createdAt,
      body,
    })),
  ];
  return entries.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
