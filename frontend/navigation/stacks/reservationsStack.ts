import type { StackScreens } from "../stackScreens";

export const reservationsStack: StackScreens<"ReservationsTab"> = {};
