import { NewReservationScreen } from "@/screens/reservations/NewReservationScreen";
import type { StackScreens } from "../stackScreens";

export const searchStack: StackScreens<"SearchTab"> = {
  NewReservation: NewReservationScreen,
};
