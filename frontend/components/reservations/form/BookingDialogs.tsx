import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { refusalText } from "@/i18n/i18n";
import { openScreen } from "@/navigation/navigate";

interface UnavailableDialogProps {
  onOtherOffers: () => void;
  onClose: () => void;
}

export function UnavailableDialog({ onOtherOffers, onClose }: UnavailableDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={refusalText("unavailable")}
      message={t("reservations.unavailable.message")}
      cancelLabel={t("reservations.priceChange.decline")}
      confirmLabel={t("reservations.unavailable.others")}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onOtherOffers();
      }}
    />
  );
}

interface EarlierBookingDialogProps {
  reservation: Reservation;
  onClose: () => void;
}

/** A Confirm whose reply was lost had booked after all, and it was not what the form now says. */
export function EarlierBookingDialog({ reservation, onClose }: EarlierBookingDialogProps) {
  const { t } = useTranslation();
  const { id, number, hotel, leadGuest } = reservation;
  return (
    <ConfirmDialog
      title={t("reservations.create.earlier.title")}
      message={t("reservations.create.earlier.message", {
        number,
        hotel: hotel.name,
        guest: leadGuest,
      })}
      cancelLabel={t("reservations.create.earlier.stay")}
      confirmLabel={t("reservations.create.earlier.view")}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        openScreen("Reservation", { id });
      }}
    />
  );
}
