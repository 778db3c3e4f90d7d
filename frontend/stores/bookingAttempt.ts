import type { InputOf } from "@staydesk/domain/common/endpoint";
import { createReservation, findAttempt } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { z } from "zod";
import { create } from "zustand";
import { CallFailure, hasCode, isDefinite } from "@/api/errors";
import { newId } from "@/services/ids";
import { plainStorage } from "@/services/plainStorage";
import { storedValue } from "@/services/storedValue";
import { save } from "./saving";
import { callServer } from "./server";
import { signedInUserId } from "./session";

type Booking = InputOf<typeof createReservation>;

export interface Booked {
  reservation: Reservation;
  /** An earlier Confirm had booked this after all, and what was asked for now has not been booked. */
  earlier: boolean;
}

interface BookingAttempt {
  /** Booked by a Confirm whose reply never came, and not yet seen by the user. */
  recovered?: Reservation;
  confirming: boolean;
}

export const useBookingAttemptStore = create<BookingAttempt>(() => ({ confirming: false }));

/** The idempotency key of a Confirm that has had no definite answer. It outlives a sign-out. */
function unansweredKey() {
  const userId = signedInUserId();
  if (!userId) throw new CallFailure("signed_out");
  return storedValue(plainStorage, `booking.${userId}`, z.string());
}

const lookUp = (key: string) =>
  callServer(findAttempt, { params: { key } }, { background: true }).catch((error: unknown) => {
    if (hasCode(error, "not_found")) return undefined;
    throw error;
  });

export async function forgetAttempt() {
  useBookingAttemptStore.setState({ recovered: undefined });
  await unansweredKey().remove();
}

/** A key books only once: the server repeats its answer to the same input, and refuses any other. */
async function bookUnder(key: string, input: Booking, found?: Reservation): Promise<Booked> {
  try {
    const reservation = await save(createReservation, input, { idempotencyKey: key });
    return { reservation, earlier: false };
  } catch (error) {
    // The lost Confirm may have arrived since it was looked up.
    const winner = found ?? (hasCode(error, "idempotency_mismatch") && (await lookUp(key)));
    if (winner) return { reservation: winner, earlier: true };
    throw error;
  }
}

/** One form's function to confirm or hold, which never books again what an unanswered call did. */
export function createBooker() {
  // The stored key is forgotten once the user has seen its booking, and the form may outlast that.
  let ownKey: string | undefined;

  function noteAnswer() {
    ownKey = undefined;
    return forgetAttempt();
  }

  async function book(input: Booking) {
    const stored = unansweredKey();
    const unanswered = ownKey ?? (await stored.read());
    const found = unanswered ? await lookUp(unanswered) : undefined;
    const key = (ownKey = unanswered ?? newId());
    await stored.write(key);
    try {
      const booked = await bookUnder(key, input, found);
      await noteAnswer();
      return booked;
    } catch (error) {
      if (isDefinite(error)) await noteAnswer();
      throw error;
    }
  }

  return (input: Booking): Promise<Booked> => {
    useBookingAttemptStore.setState({ confirming: true });
    return book(input).finally(() => useBookingAttemptStore.setState({ confirming: false }));
  };
}

/** Finds out whether an unanswered Confirm booked. It never books. */
export async function recoverBooking() {
  const stored = unansweredKey();
  const key = await stored.read();
  const recovered = key && (await lookUp(key));
  if (!recovered || (await stored.read()) !== key) return;
  if (!useBookingAttemptStore.getState().confirming) useBookingAttemptStore.setState({ recovered });
}
