import { getMe, refreshTokens } from "@staydesk/domain/accounts/signInEndpoints";
import type { Endpoint, InputOf } from "@staydesk/domain/common/endpoint";
import { Refusal } from "@staydesk/domain/refusal";
import type { ApiClient, CallOptions } from "@/api/apiClient";
import { CallFailure } from "@/api/errors";
import { inTurn } from "@/services/inTurn";
import { clientKind, isBrowser } from "@/services/platform";
import { reach } from "./connection";
import {
  endSession,
  setMe,
  setTokens,
  signedInUserId,
  storedPresence,
  useSessionStore,
} from "./session";

type Send<Reply> = (client: ApiClient, options: CallOptions) => Promise<Reply>;

const session = useSessionStore.getState;

function stopIfLate(epoch: number) {
  if (session().epoch !== epoch) throw new CallFailure("signed_out");
}

/** Whatever comes back after a sign-out, or to the next user, is dropped. */
async function during<Reply>(epoch: number, call: (client: ApiClient) => Promise<Reply>) {
  stopIfLate(epoch);
  return reach(call).finally(() => stopIfLate(epoch));
}

let renewal: { epoch: number; done: Promise<void> } | undefined;

/** One refresh serves every call that waits for it. Tabs take turns, as they share the cookie. */
export function renewTokens(epoch = session().epoch): Promise<void> {
  if (renewal?.epoch === epoch) return renewal.done;
  const done = inTurn("refresh", async () => {
    const userId = signedInUserId();
    // Another tab may have put another user's cookie in place of ours.
    if (isBrowser && userId && (await storedPresence.read())?.userId !== userId) {
      throw new CallFailure("signed_out");
    }
    const body = { refreshToken: session().tokens?.refreshToken, client: clientKind } as const;
    await setTokens(await during(epoch, (client) => client.call(refreshTokens, { body })));
  }).finally(() => {
    if (renewal?.done === done) renewal = undefined;
  });
  renewal = { epoch, done };
  return done;
}

/** Some refusals say that the user's standing has changed. */
function heed({ code }: Refusal) {
  if (code === "token_expired") void endSession("expired");
  if (code === "access_restricted") void endSession("restricted");
  if (code === "admin_required" || code === "two_step_required") void refreshMe();
}

async function authorized<Reply>(send: Send<Reply>): Promise<Reply> {
  const { epoch, tokens } = session();
  if (!tokens) return during(epoch, (client) => send(client, {}));

  async function renewToken() {
    if (session().tokens === tokens) await renewTokens(epoch);
    const renewed = session();
    if (renewed.epoch !== epoch || !renewed.tokens) throw new CallFailure("signed_out");
    return renewed.tokens.accessToken;
  }

  const { accessToken } = tokens;
  try {
    return await during(epoch, (client) => send(client, { accessToken, renewToken }));
  } catch (error) {
    if (error instanceof Refusal && session().epoch === epoch) heed(error);
    throw error;
  }
}

/** Calls the server as whoever is signed in: a 401 gets one refresh and one retry, a 403 signs out. */
export const callServer = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  extras: Pick<CallOptions, "background" | "idempotencyKey"> = {}
) => authorized((client, options) => client.call(endpoint, input, { ...options, ...extras }));

export const downloadFromServer = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
  authorized((client, options) => client.download(endpoint, input, options));

/** Learns of a changed role, markup or company name. If it fails, the last known ones stay. */
export async function refreshMe() {
  if (!signedInUserId()) return;
  await callServer(getMe, {}, { background: true }).then(setMe, () => {});
}
