import { formatMoney, unitsOf } from "@staydesk/domain/common/money";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useNow } from "@/hooks/useNow";
import { useOnline } from "@/hooks/useOnline";
import { openScreen } from "@/navigation/navigate";
import { formatDateTime } from "@/utils/dates";
import { timeLeftText } from "../timeLeft";

function HoldCountdown({ until }: { until: string }) {
  const { t } = useTranslation();
  const now = useNow();
  if (until <= now) return <Notice tone="danger" title={t("reservations.hold.expired")} />;
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      title={t("reservations.hold.title", { time: timeLeftText(until, now) })}
      message={t("reservations.hold.message", { time: formatDateTime(until) })}
    />
  );
}

/** How a cancelled reservation ended, and what that cost. */
function Ending({ reservation }: { reservation: Reservation }) {
  const { cancellationCharge, currency, history, rebookedTo } = reservation;
  const { t } = useTranslation();
  if (cancellationCharge && unitsOf(cancellationCharge, currency) > 0) {
    const charge = formatMoney(cancellationCharge, currency);
    return <Notice tone="warning" title={t("reservations.detail.cancelledCharged", { charge })} />;
  }
  if (rebookedTo) return null;
  const expired = history.some(({ toStatus, byUser }) => toStatus === "cancelled" && !byUser);
  return (
    <Notice
      tone="neutral"
      title={t(`reservations.detail.${expired ? "holdExpired" : "cancelledFree"}`)}
    />
  );
}

interface RebookingLinkProps {
  relation: "rebookedTo" | "rebookedFrom";
  link: NonNullable<Reservation["rebookedTo"]>;
}

function RebookingLink({ relation, link }: RebookingLinkProps) {
  const { t } = useTranslation();
  const visible = "id" in link ? link : undefined;
  return (
    <Notice
      icon="swap-horizontal"
      title={t(`reservations.detail.${relation}`, {
        number: visible?.number ?? t("reservations.detail.privateReservation"),
      })}
      action={
        visible && {
          label: t("reservations.detail.open"),
          onPress: () => openScreen("Reservation", { id: visible.id }),
        }
      }
    />
  );
}

/** Whatever is urgent or unusual about a reservation, above its details. */
export function ReservationNotices({ reservation }: { reservation: Reservation }) {
  const { id, status, currency, holdExpiresAt, priceDrop, rebookedTo, rebookedFrom } = reservation;
  const { t } = useTranslation();
  const online = useOnline();

  return (
    <>
      {status === "pending" && holdExpiresAt && <HoldCountdown until={holdExpiresAt} />}
      {priceDrop && (
        <Notice
          tone="success"
          icon="trending-down-outline"
          title={t("reservations.priceDrop.title", {
            saving: formatMoney(priceDrop.saving, currency),
          })}
          message={t("reservations.priceDrop.message", {
            supplier: priceDrop.supplier,
            total: formatMoney(priceDrop.total, currency),
          })}
          action={{
            label: t("reservations.priceDrop.rebook"),
            disabled: !online,
            onPress: () => openScreen("Rebook", { id, offerId: priceDrop.offerId }),
          }}
        />
      )}
      {status === "cancelled" && <Ending reservation={reservation} />}
      {rebookedTo && <RebookingLink relation="rebookedTo" link={rebookedTo} />}
      {rebookedFrom && <RebookingLink relation="rebookedFrom" link={rebookedFrom} />}
    </>
  );
}
