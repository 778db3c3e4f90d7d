import { StatementScreen } from "@/screens/workflow/StatementScreen";
import type { StackScreens } from "../stackScreens";

export const reservationsStack: StackScreens<"ReservationsTab"> = {
  Statement: StatementScreen,
};
