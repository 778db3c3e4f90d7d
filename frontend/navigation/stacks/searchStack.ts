import { NewReservationScreen } from "@/screens/reservations/NewReservationScreen";
import { CompareScreen } from "@/screens/search/CompareScreen";
import { ResultsScreen } from "@/screens/search/ResultsScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import type { StackScreens } from "../stackScreens";

export const searchStack: StackScreens<"SearchTab"> = {
  Search: SearchScreen,
  Results: ResultsScreen,
  Compare: CompareScreen,
  NewReservation: NewReservationScreen,
};
