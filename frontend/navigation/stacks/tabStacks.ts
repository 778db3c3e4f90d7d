import { companyStack } from "./companyStack";
import { requestsStack } from "./requestsStack";
import { reservationsStack } from "./reservationsStack";
import { searchStack } from "./searchStack";

export const tabStacks = {
  SearchTab: searchStack,
  ReservationsTab: reservationsStack,
  RequestsTab: requestsStack,
  CompanyTab: companyStack,
};
