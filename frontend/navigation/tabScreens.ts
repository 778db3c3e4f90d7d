import type { ComponentType } from "react";
import { AccountScreen } from "@/screens/account/AccountScreen";
import { DevicesScreen } from "@/screens/account/DevicesScreen";
import { PasswordScreen } from "@/screens/account/PasswordScreen";
import { TwoStepScreen } from "@/screens/account/TwoStepScreen";
import { ActivityScreen } from "@/screens/company/ActivityScreen";
import { CompanyProfileScreen } from "@/screens/company/CompanyProfileScreen";
import { CompanyScreen } from "@/screens/company/CompanyScreen";
import { UserScreen } from "@/screens/company/UserScreen";
import { UsersScreen } from "@/screens/company/UsersScreen";
import { EditRequestScreen } from "@/screens/requests/EditRequestScreen";
import { NewRequestScreen } from "@/screens/requests/NewRequestScreen";
import { NoticesScreen } from "@/screens/requests/NoticesScreen";
import { RequestOverviewScreen } from "@/screens/requests/RequestOverviewScreen";
import { RequestScreen } from "@/screens/requests/RequestScreen";
import { RequestsScreen } from "@/screens/requests/RequestsScreen";
import { AmendReservationScreen } from "@/screens/reservations/AmendReservationScreen";
import { NewReservationScreen } from "@/screens/reservations/NewReservationScreen";
import { RebookScreen } from "@/screens/reservations/RebookScreen";
import { ReservationScreen } from "@/screens/reservations/ReservationScreen";
import { ReservationsScreen } from "@/screens/reservations/ReservationsScreen";
import { CompareScreen } from "@/screens/search/CompareScreen";
import { ResultsScreen } from "@/screens/search/ResultsScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import { ShortlistScreen } from "@/screens/workflow/ShortlistScreen";
import { StatementScreen } from "@/screens/workflow/StatementScreen";
import type { ScreenOf, Tab } from "./routes";

/** Screens take no props, and read `useParams`. */
export const tabScreens: Record<ScreenOf<Tab>, ComponentType> = {
  Search: SearchScreen,
  Results: ResultsScreen,
  Compare: CompareScreen,
  NewReservation: NewReservationScreen,
  Reservations: ReservationsScreen,
  Statement: StatementScreen,
  Reservation: ReservationScreen,
  AmendReservation: AmendReservationScreen,
  Rebook: RebookScreen,
  Requests: RequestsScreen,
  NewRequest: NewRequestScreen,
  RequestOverview: RequestOverviewScreen,
  Notices: NoticesScreen,
  Request: RequestScreen,
  EditRequest: EditRequestScreen,
  Shortlist: ShortlistScreen,
  Company: CompanyScreen,
  CompanyProfile: CompanyProfileScreen,
  Users: UsersScreen,
  User: UserScreen,
  Account: AccountScreen,
  Password: PasswordScreen,
  TwoStep: TwoStepScreen,
  Devices: DevicesScreen,
  Activity: ActivityScreen,
};
