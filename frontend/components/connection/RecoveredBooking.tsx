import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { openScreen } from "@/navigation/navigate";
import { forgetAttempt, useBookingAttemptStore } from "@/stores/bookingAttempt";

/** Tells of a Confirm that booked although its reply never came. */
export function RecoveredBooking() {
  const { t } = useTranslation();
  const reservation = useBookingAttemptStore(({ recovered }) => recovered);
  if (!reservation) return null;

  const { id, number, hotel } = reservation;
  function view() {
    void forgetAttempt();
    openScreen("Reservation", { id });
  }

  return (
    <Notice
      banner
      tone="success"
      title={t("connection.recovered.title")}
      message={t("connection.recovered.message", { hotel: hotel.name, number })}
      action={{ label: t("connection.recovered.view"), onPress: view }}
      onDismiss={forgetAttempt}
    />
  );
}
