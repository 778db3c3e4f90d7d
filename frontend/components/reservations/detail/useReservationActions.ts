import { dayIn } from "@staydesk/domain/common/dates";
import { confirmHold, noteNoShow } from "@staydesk/domain/reservations/endpoints";
import { canBecome, canManage, canNoteNoShow, isBooked } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { getCalendarFile, getVoucher } from "@staydesk/domain/workflow/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/Button";
import type { MenuItem } from "@/components/common/Menu";
import { showToast } from "@/components/common/Toast";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useDownload } from "@/hooks/useDownload";
import { useMe } from "@/hooks/useMe";
import { useMutation } from "@/hooks/useMutation";
import { useNow } from "@/hooks/useNow";
import { useOnline } from "@/hooks/useOnline";
import { usePriceCheck } from "@/hooks/usePriceCheck";
import { openScreen } from "@/navigation/navigate";
import { haptics } from "@/services/haptics";

/** What can be done with a reservation now: the usual things as buttons, and the rest as a menu. */
export function useReservationActions(reservation: Reservation, onCancel: () => void) {
  const { id, version, status, noShow, hotel, holdExpiresAt, totalPrice, freeCancelUntil } =
    reservation;
  const params = { id };
  const { t } = useTranslation();
  const { user } = useMe();
  const now = useNow();
  const disabled = !useOnline();
  const cancellation = useCancellationTerms(reservation);
  const voucher = useDownload(getVoucher);
  const calendar = useDownload(getCalendarFile);
  const noShowNote = useMutation(noteNoShow);
  const confirmation = useMutation(confirmHold);

  const price = usePriceCheck({ total: totalPrice, freeCancelUntil }, async (expected) => {
    const outcome = await confirmation.run({ params, body: { version, ...expected } });
    if (outcome.ok) {
      haptics.success();
      showToast(t("reservations.create.confirmed"));
    }
    return outcome;
  });

  const attempts = {
    voucher: { action: voucher, start: () => voucher.run({ params }) },
    calendar: { action: calendar, start: () => calendar.run({ params }) },
    noShow: {
      action: noShowNote,
      start: () => noShowNote.run({ params, body: { version, noShow: !noShow } }),
    },
    confirm: { action: confirmation, start: () => price.submit() },
  };
  const [lastTried, setLastTried] = useState<keyof typeof attempts>("voucher");
  const attempt = (name: keyof typeof attempts) => ({
    disabled,
    onPress() {
      setLastTried(name);
      void attempts[name].start();
    },
  });
  const amend = {
    disabled,
    icon: "create-outline",
    onPress: () => openScreen("AmendReservation", params),
  } as const;

  const isHold = status === "pending";
  const buttons: (ButtonProps | false)[] = [
    cancellation.outcome !== "ended" && {
      label: t(isHold ? "reservations.hold.release" : "reservations.detail.cancel"),
      icon: "close-circle-outline",
      tone: "danger",
      disabled: disabled || !cancellation.possible,
      onPress: onCancel,
    },
    canBecome(status, "amended") && { ...amend, label: t("reservations.detail.amend") },
    isBooked(status) && {
      ...attempt("voucher"),
      label: t("reservations.detail.voucher"),
      icon: "document-text-outline",
      busy: voucher.busy,
    },
    isHold && {
      ...attempt("confirm"),
      label: t("reservations.create.confirm"),
      weight: "filled",
      busy: confirmation.busy,
      disabled: disabled || (holdExpiresAt ?? now) <= now,
    },
  ];
  const menu: (MenuItem | false)[] = [
    cancellation.possible && {
      label: t("reservations.detail.rebook"),
      detail: t("reservations.detail.rebookHint"),
      icon: "swap-horizontal",
      disabled,
      onPress: () => openScreen("Rebook", params),
    },
    isHold &&
      canManage(user, reservation) && { ...amend, label: t("reservations.detail.editHold") },
    isBooked(status) && {
      ...attempt("calendar"),
      label: t("reservations.detail.calendar"),
      icon: "calendar-outline",
    },
    canNoteNoShow(reservation, dayIn(hotel.timezone, now)) && {
      ...attempt("noShow"),
      label: t(noShow ? "reservations.detail.undoNoShow" : "reservations.detail.noteNoShow"),
      icon: "person-remove-outline",
    },
  ];

  const { action, start } = attempts[lastTried];
  return {
    buttons,
    menu,
    tooLateToCancel: cancellation.outcome === "too_late",
    failure: {
      error: action.error?.code === "price_changed" ? undefined : action.error,
      onRetry: start,
    },
    priceChange: price.change,
    confirming: confirmation.busy,
  };
}
