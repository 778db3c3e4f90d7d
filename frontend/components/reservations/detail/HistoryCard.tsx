import type { StatusEvent } from "@staydesk/domain/common/history";
import { reservationStatuses } from "@staydesk/domain/reservations/rules";
import type { ReservationChange } from "@staydesk/domain/reservations/schemas";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { TimelineRow } from "@/components/common/TimelineRow";
import { formatDateTime } from "@/utils/dates";
import { statusLooks } from "../ReservationStatusPill";

const DETAIL_CHANGE = { tone: "neutral", icon: "create-outline" } as const;

/** The status that an event led to. A change of reference or owner, say, leads to none. */
function statusReached({ fromStatus, toStatus, changes }: StatusEvent) {
  const amends = changes.includes("guests") || changes.includes("notes");
  if (fromStatus === toStatus && !amends) return undefined;
  return reservationStatuses.find((status) => status === toStatus);
}

function eventName(t: TFunction, event: StatusEvent) {
  const status = statusReached(event);
  if (!status) return t("reservations.history.changed");
  if (status === "pending") return t("reservations.history.held");
  if (status === "cancelled" && event.fromStatus === "pending") {
    return t(event.byUser ? "reservations.hold.released" : "reservations.hold.expired");
  }
  return t(`reservations.status.${status}`);
}

function eventTitle(t: TFunction, event: StatusEvent) {
  const names: Record<string, string> = t("reservations.history.changes", {
    returnObjects: true,
  }) satisfies Record<ReservationChange, string>;
  const changes = event.changes.map((change) => names[change] ?? change).join(", ");
  const name = eventName(t, event);
  return changes ? t("reservations.history.withChanges", { event: name, changes }) : name;
}

export function HistoryCard({ history }: { history: StatusEvent[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t("reservations.detail.history")}>
      <Column>
        {history.map((event, index) => {
          const status = statusReached(event);
          return (
            <TimelineRow
              key={index}
              {...(status ? statusLooks[status] : DETAIL_CHANGE)}
              title={eventTitle(t, event)}
              detail={t("reservations.history.byline", {
                name: event.byName ?? t("common.system"),
                time: formatDateTime(event.at),
              })}
              last={index === history.length - 1}
            />
          );
        })}
      </Column>
    </Card>
  );
}
