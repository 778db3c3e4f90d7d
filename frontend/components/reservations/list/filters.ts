import type { Params } from "@/navigation/routes";

export type Filters = Params<"Reservations">;

export interface FilterProps {
  filters: Filters;
  onChange: (changes: Filters) => void;
}

/** Everything that narrows the list, unset. The order is not a filter. */
export const NO_FILTERS = {
  status: undefined,
  from: undefined,
  to: undefined,
  scope: undefined,
  q: undefined,
  attention: undefined,
} satisfies Filters;

export const isFiltered = (filters: Filters) =>
  Object.entries(filters).some(([name, value]) => name in NO_FILTERS && value !== undefined);
