import { EditRequestScreen } from "@/screens/requests/EditRequestScreen";
import { NewRequestScreen } from "@/screens/requests/NewRequestScreen";
import { NoticesScreen } from "@/screens/requests/NoticesScreen";
import { RequestOverviewScreen } from "@/screens/requests/RequestOverviewScreen";
import { RequestScreen } from "@/screens/requests/RequestScreen";
import { RequestsScreen } from "@/screens/requests/RequestsScreen";
import { ShortlistScreen } from "@/screens/workflow/ShortlistScreen";
import type { StackScreens } from "../stackScreens";

export const requestsStack: StackScreens<"RequestsTab"> = {
  Requests: RequestsScreen,
  NewRequest: NewRequestScreen,
  RequestOverview: RequestOverviewScreen,
  Notices: NoticesScreen,
  Request: RequestScreen,
  EditRequest: EditRequestScreen,
  Shortlist: ShortlistScreen,
};
