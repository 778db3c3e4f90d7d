import type { InputOf } from "@staydesk/domain/common/endpoint";
import { createReservation, findAttempt } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { z } from "zod";
import { create } from "zustand";
import { CallFailure, hasCode, isDefinite } from "@/api/errors";
import { newId } from "@/services/ids";
import { plainStorage } from "@/services/plainStorage";
import { storedValue } from "@/services/storedValue";
import { markCacheStale } from "./cache";
import { save } from "./saving";
import { callServer } from "./server";
import { signedInUserId } from "./session";

export interface Booked {
  reservation: Reservation;
  /** An earlier Confirm had booked this after all, and what was asked for now has not been booked. */
  earlier: boolean;
}

interface BookingAttempt {
  /** Booked by a Confirm whose reply never came, and not yet seen by the user. */
  recovered?: Reservation;
  /** What the unanswered Confirm asked for. It holds names, so it stays in memory. */
  lastInput?: string;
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
  useBookingAttemptStore.setState({ recovered: undefined, lastInput: undefined });
  await unansweredKey().remove();
}

async function bookOnce(input: InputOf<typeof createReservation>): Promise<Booked> {
  const asked = JSON.stringify(input);
  const earlier = useBookingAttemptStore.getState().lastInput !== asked;
  const stored = unansweredKey();
  const unanswered = await stored.read();
  const found = unanswered && (await lookUp(unanswered));
  if (found) {
    markCacheStale();
    return { reservation: found, earlier };
  }

  // The lost Confirm may still be on its way. Under one key, only one of the two can book.
  const idempotencyKey = unanswered ?? newId();
  await stored.write(idempotencyKey);
  useBookingAttemptStore.setState({ lastInput: asked });
  try {
    return {
      reservation: await save(createReservation, input, { idempotencyKey }),
      earlier: false,
    };
  } catch (error) {
    const winner = hasCode(error, "idempotency_mismatch") && (await lookUp(idempotencyKey));
    if (winner) return { reservation: winner, earlier: true };
    if (isDefinite(error)) await forgetAttempt();
    throw error;
  }
}

/** Confirms or holds an offer, after making sure that an unanswered Confirm did not already book. */
export async function book(input: InputOf<typeof createReservation>): Promise<Booked> {
  useBookingAttemptStore.setState({ confirming: true });
  try {
    const booked = await bookOnce(input);
    await forgetAttempt();
    return booked;
  } finally {
    useBookingAttemptStore.setState({ confirming: false });
  }
}

/** Finds out whether an unanswered Confirm booked. It never books. */
export async function recoverBooking() {
  const stored = unansweredKey();
  const key = await stored.read();
  const recovered = key && (await lookUp(key));
  if (!recovered || (await stored.read()) !== key) return;
  if (!useBookingAttemptStore.getState().confirming) useBookingAttemptStore.setState({ recovered });
}
