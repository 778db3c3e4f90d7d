import type { StackName } from "./routes";
import { authStack } from "./stacks/authStack";
import { companyStack } from "./stacks/companyStack";
import { requestsStack } from "./stacks/requestsStack";
import { reservationsStack } from "./stacks/reservationsStack";
import { searchStack } from "./stacks/searchStack";
import type { LoadedStack } from "./stackScreens";

const stacks = {
  Auth: authStack,
  SearchTab: searchStack,
  ReservationsTab: reservationsStack,
  RequestsTab: requestsStack,
  CompanyTab: companyStack,
};

/** A phone has every screen at hand. A browser fetches each stack's script when it is needed. */
export const useStack = (stack: StackName): LoadedStack => ({ screens: stacks[stack] });
