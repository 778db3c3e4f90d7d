import { searchSchema, type Search } from "@staydesk/domain/catalog/endpoints";
import { plusDays } from "@staydesk/domain/common/dates";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useOnline } from "@/hooks/useOnline";
import { deviceToday } from "@/utils/dates";
import { hasValidDates } from "./stayFaults";
import type { Destination } from "./useSuggestions";

export const STAR_MINIMUMS = [2, 3, 4, 5];

export function blankSearch(): Search {
  const checkIn = plusDays(deviceToday(), 1);
  return { destination: "", checkIn, checkOut: plusDays(checkIn, 1), rooms: 1, adults: 2 };
}

/** The state of a `SearchForm`, kept outside it so that its button can be pinned elsewhere. */
export function useSearchForm(initial: Search, onSearch: (search: Search) => void) {
  const online = useOnline();
  const [values, setValues] = useState(initial);
  const [suggesting, setSuggesting] = useState(false);
  const [submitted, setSubmitted] = useState(false);

  const parsed = searchSchema.safeParse(values);
  const destinationFault = parsed.error?.issues.find(({ path }) => path[0] === "destination");
  const canSubmit = online && hasValidDates(values);

  function change(changes: Partial<Search>) {
    setSuggesting(false);
    setValues((current) => ({ ...current, ...changes }));
  }

  const pickDestination = (destination: Destination) =>
    change({ countryCode: undefined, hotelId: undefined, ...destination });

  function typeDestination(destination: string) {
    pickDestination({ destination });
    setSuggesting(true);
  }

  function submit() {
    setSuggesting(false);
    setSubmitted(!parsed.success);
    if (!parsed.success || !canSubmit) return;
    Keyboard.dismiss();
    onSearch(parsed.data);
  }

  return {
    values,
    destinationError:
      submitted || values.destination.trim() ? destinationFault?.message : undefined,
    suggesting,
    canSubmit,
    change,
    pickDestination,
    typeDestination,
    submit,
  };
}

export type SearchFormState = ReturnType<typeof useSearchForm>;
