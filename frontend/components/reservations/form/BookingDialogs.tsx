import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { refusalText } from "@/i18n/i18n";
import { openScreen } from "@/navigation/navigate";
import { PriceChangedDialog } from "../PriceChangedDialog";
import type { NewReservationFlow } from "./useNewReservation";

interface EarlierBookingDialogProps {
  reservation: Reservation;
  onClose: () => void;
}

/** A Confirm whose reply was lost had booked after all, and it was not what the form now says. */
function EarlierBookingDialog({ reservation, onClose }: EarlierBookingDialogProps) {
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
      confirmLabel={t("reservations.openNumbered", { number })}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        openScreen("Reservation", { id });
      }}
    />
  );
}

/** The answers to Confirm that need a decision from the agent. */
export function BookingDialogs({ flow, currency }: { flow: NewReservationFlow; currency: string }) {
  const { t } = useTranslation();
  const { form, price, booking, earlier } = flow;

  if (price.change) {
    return (
      <PriceChangedDialog
        change={price.change}
        currency={currency}
        busy={booking.busy}
        quoted={form.getValues("sellingPrice") !== undefined}
      />
    );
  }
  if (earlier) return <EarlierBookingDialog reservation={earlier} onClose={flow.dismissEarlier} />;
  return (
    <ConfirmDialog
      open={booking.error?.code === "unavailable"}
      title={refusalText("unavailable")}
      message={t("reservations.unavailable.message")}
      cancelLabel={t("reservations.notNow")}
      confirmLabel={t("reservations.unavailable.others")}
      onClose={booking.reset}
      onConfirm={() => {
        booking.reset();
        flow.showOtherOffers();
      }}
    />
  );
}
