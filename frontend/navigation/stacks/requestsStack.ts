import { ShortlistScreen } from "@/screens/workflow/ShortlistScreen";
import type { StackScreens } from "../stackScreens";

export const requestsStack: StackScreens<"RequestsTab"> = {
  Shortlist: ShortlistScreen,
};
