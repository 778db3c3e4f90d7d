import { meSchema, type Me } from "@staydesk/domain/accounts/schemas";
import { tokensSchema, type Tokens } from "@staydesk/domain/accounts/signInEndpoints";
import { z } from "zod";
import { create } from "zustand";
import { encryptedStorage } from "@/services/encryptedStorage";
import { removeDeliveredFiles } from "@/services/files";
import { plainStorage } from "@/services/plainStorage";
import { isBrowser } from "@/services/platform";
import { secureStore } from "@/services/secureStore";
import { storedValue } from "@/services/storedValue";
import { wipeCache } from "./cache";

export type EndReason = "by_hand" | "idle" | "expired" | "restricted";

export interface Session {
  status: "starting" | "signedIn" | "signedOut";
  /** Outlives the sign-in, in memory, for the screens that are still on their way out. */
  me?: Me;
  tokens?: Tokens;
  endReason?: EndReason;
  /** Changes at each sign-in and sign-out, so that a reply can tell that it is too late. */
  epoch: number;
}

export const useSessionStore = create<Session>(() => ({ status: "starting", epoch: 0 }));

export const storedTokens = storedValue(secureStore, "tokens", tokensSchema);
export const storedMe = storedValue(encryptedStorage, "me", meSchema);

/** Who is signed in here, and their last input. A browser's tabs all share it. */
export const storedPresence = storedValue(
  plainStorage,
  "presence",
  z.object({ userId: z.string(), activeAt: z.number() })
);

export const signedInUserId = ({ status, me } = useSessionStore.getState()) =>
  status === "signedIn" ? me?.user.id : undefined;

export function setMe(me: Me) {
  if (JSON.stringify(me) === JSON.stringify(useSessionStore.getState().me)) return;
  useSessionStore.setState({ me });
  if (!isBrowser) void Promise.allSettled([storedMe.write(me)]);
}

export async function setTokens(tokens: Tokens) {
  useSessionStore.setState({ tokens });
  await Promise.allSettled([storedTokens.write(tokens)]);
}

/** Ends the sign-in in this copy of the app only, when another tab has taken over the storage. */
export async function leaveSession(endReason?: EndReason) {
  useSessionStore.setState(({ epoch }) => ({
    status: "signedOut",
    tokens: undefined,
    endReason,
    epoch: epoch + 1,
  }));
  await Promise.allSettled([wipeCache(), removeDeliveredFiles()]);
}

/** Ends the sign-in on this device and wipes what it kept, apart from unsent work. */
export async function endSession(endReason?: EndReason) {
  await Promise.allSettled([
    leaveSession(endReason),
    storedTokens.remove(),
    storedMe.remove(),
    storedPresence.remove(),
  ]);
}
