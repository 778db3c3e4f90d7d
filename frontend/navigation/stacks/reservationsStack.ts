import { AmendReservationScreen } from "@/screens/reservations/AmendReservationScreen";
import { RebookScreen } from "@/screens/reservations/RebookScreen";
import { ReservationScreen } from "@/screens/reservations/ReservationScreen";
import { ReservationsScreen } from "@/screens/reservations/ReservationsScreen";
import { StatementScreen } from "@/screens/workflow/StatementScreen";
import type { StackScreens } from "../stackScreens";

export const reservationsStack: StackScreens<"ReservationsTab"> = {
  Reservations: ReservationsScreen,
  Statement: StatementScreen,
  Reservation: ReservationScreen,
  AmendReservation: AmendReservationScreen,
  Rebook: RebookScreen,
};
