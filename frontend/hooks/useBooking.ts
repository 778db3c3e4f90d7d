import { book } from "@/stores/bookingAttempt";
import { useAction } from "./useAction";

/** Confirm, for a new reservation. It books at most once, even across a restart. */
export const useBooking = () => useAction(book);
