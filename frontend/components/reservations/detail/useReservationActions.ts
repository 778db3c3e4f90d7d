import { canBecome, canManage, canNoteNoShow, isBooked } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/Button";
import type { MenuItem } from "@/components/common/Menu";
import { showToast } from "@/components/common/Toast";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useHotelToday } from "@/hooks/useHotelToday";
import { useIsWide } from "@/hooks/useIsWide";
import { useMe } from "@/hooks/useMe";
import { useNow } from "@/hooks/useNow";
import { useOnline } from "@/hooks/useOnline";
import { useShortcuts } from "@/hooks/useShortcuts";
import { i18n } from "@/i18n/i18n";
import { openScreen } from "@/navigation/navigate";
import { keepDraft } from "@/stores/bookingDraft";
import { width } from "@/theme/tokens";
import type { ReservationCalls } from "./useReservationCalls";

/** Opens the hotel's offers for the same stay, and takes the guests and the request along. */
function bookAgain(reservation: Reservation) {
  const { hotelId, checkIn, checkOut, rooms, adults, requests } = reservation;
  const [requestId] = requests.flatMap((linked) => ("id" in linked ? linked.id : []));
  const trip = { hotelId, checkIn, checkOut, rooms, adults, requestId };
  keepDraft(trip, reservation);
  showToast(i18n.t("reservations.detail.pickAgain"), "info");
  openScreen("Compare", trip);
}

/** What can be done with a reservation now: the usual things as buttons, and the rest as a menu. */
export function useReservationActions(
  reservation: Reservation,
  calls: ReservationCalls,
  onCancel: () => void
) {
  const { id, status, noShow, checkIn, holdExpiresAt, rebookedTo } = reservation;
  const { t } = useTranslation();
  const { user } = useMe();
  const desk = useIsWide(width.desk);
  const disabled = !useOnline();
  const now = useNow();
  const today = useHotelToday(reservation.hotel);
  const cancellation = useCancellationTerms(reservation);
  const isHold = status === "pending";
  const lapsed = isHold && (holdExpiresAt ?? now) <= now;

  const amend = {
    label: t(isHold ? "reservations.detail.editHold" : "reservations.detail.amend"),
    icon: "create-outline",
    disabled,
    onPress: () => openScreen("AmendReservation", { id }),
  } as const;
  const rebook = {
    label: t("reservations.detail.rebook"),
    ...(!desk && { detail: t("reservations.detail.rebookHint") }),
    icon: "swap-horizontal",
    disabled: disabled || lapsed,
    onPress: () => openScreen("Rebook", { id }),
  } as const;
  const voucher = {
    label: t("reservations.detail.voucher"),
    icon: "document-text-outline",
    disabled,
    busy: calls.isBusy("voucher"),
    onPress: () => calls.start("voucher"),
  } as const;

  const buttons: (ButtonProps | false)[] = [
    cancellation.outcome !== "ended" && {
      label: t(isHold ? "reservations.hold.release" : "reservations.detail.cancel"),
      icon: "close-circle-outline",
      tone: "danger",
      disabled: disabled || !cancellation.possible,
      onPress: onCancel,
    },
    cancellation.possible && desk && rebook,
    canBecome(status, "amended") && amend,
    isBooked(status) && voucher,
    isHold && {
      label: t("reservations.create.confirm"),
      weight: "filled",
      disabled: disabled || lapsed,
      busy: calls.isBusy("confirm"),
      onPress: () => calls.start("confirm"),
    },
    status === "cancelled" &&
      !rebookedTo &&
      checkIn >= today && {
        label: t("reservations.detail.bookAgain"),
        icon: "refresh",
        disabled,
        onPress: () => bookAgain(reservation),
      },
  ];
  const menu: (MenuItem | false)[] = [
    cancellation.possible && !desk && rebook,
    isHold && canManage(user, reservation) && amend,
    isBooked(status) && {
      label: t("reservations.detail.calendar"),
      icon: "calendar-outline",
      disabled,
      onPress: () => calls.start("calendar"),
    },
    canNoteNoShow(reservation, today) && {
      label: t(noShow ? "reservations.detail.undoNoShow" : "reservations.detail.noteNoShow"),
      icon: "person-remove-outline",
      disabled,
      onPress: () => calls.start("noShow"),
    },
  ];

  useShortcuts(
    Object.entries({ a: amend, b: rebook, v: voucher })
      .filter(([, action]) => [...buttons, ...menu].includes(action) && !action.disabled)
      .map(([key, { label, onPress }]) => ({ keys: [key], label, run: onPress }))
  );

  return {
    buttons: buttons.filter((button) => button !== false),
    menu,
    tooLateToCancel: cancellation.outcome === "too_late",
  };
}
