import { meSchema, type Me } from "@staydesk/domain/accounts/schemas";
import {
  getMe,
  refreshTokens,
  signIn,
  signOut,
  tokensSchema,
  type SignedIn,
  type Tokens,
} from "@staydesk/domain/accounts/signInEndpoints";
import { IDLE_LIMIT } from "@staydesk/domain/accounts/signInLimits";
import type { Endpoint, InputOf } from "@staydesk/domain/common/endpoint";
import { hasCode } from "@/api/errors";
import { clientKind, isBrowser } from "@/services/platform";
import { startCountingIdleTime } from "./activity";
import { openOfflineCopy, wipeCache } from "./cache";
import { dropQueue } from "./commentQueue";
import { reach } from "./connection";
import { callServer, refreshMe, renewTokens } from "./server";
import {
  endSession,
  leaveSession,
  setMe,
  setTokens,
  storedMe,
  storedPresence,
  storedTokens,
  useSessionStore,
} from "./session";

export interface Credentials {
  email: string;
  password: string;
  code?: string;
}

/** Its reply clears a browser's cookie, so it has to come before the next sign-in's. */
let signingOut: Promise<unknown> | undefined;

/** For the ways in. A refusal is about the link or password, so whoever is signed in stays so. */
export async function callAsNobody<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  if (isBrowser) await signingOut;
  return reach((client) => client.call(endpoint, input, {}));
}

async function enter(me: Me, activeAt: number) {
  await openOfflineCopy(me.user.id);
  startCountingIdleTime(activeAt);
  setMe(me);
  useSessionStore.setState(({ epoch }) => ({
    status: "signedIn",
    endReason: undefined,
    epoch: epoch + 1,
  }));
}

/** Starts a sign-in from the reply of any call that issues tokens. */
export async function beginSession(reply: SignedIn) {
  if (useSessionStore.getState().status === "signedIn") await endSession("by_hand");
  const activeAt = Date.now();
  await Promise.allSettled([
    wipeCache(),
    setTokens(tokensSchema.parse(reply)),
    storedPresence.write({ userId: reply.user.id, activeAt }),
  ]);
  await enter(meSchema.parse(reply), activeAt);
}

/** Resolves to false if the password is right and the account wants its second step as well. */
export async function signInWith(credentials: Credentials) {
  try {
    await beginSession(
      await callAsNobody(signIn, { body: { ...credentials, client: clientKind } })
    );
    return true;
  } catch (error) {
    if (hasCode(error, "code_required")) return false;
    throw error;
  }
}

/** A link is also spent by a try whose reply was lost. The password that it set then works. */
export function signInDespite(error: unknown, credentials: Credentials) {
  if (!hasCode(error, "link_expired")) throw error;
  return signInWith(credentials).catch(() => Promise.reject(error));
}

/** Picks up the last sign-in at launch. It rejects only in a browser that cannot reach the server. */
export async function resumeSession() {
  const presence = await storedPresence.read();
  // iOS keeps the secure store across a reinstall, so tokens alone prove nothing.
  if (!presence) return isBrowser ? leaveSession() : endSession();
  if (Date.now() - presence.activeAt >= IDLE_LIMIT) return endSession("idle");
  return isBrowser ? resumeFromCookie(presence.activeAt) : resumeFromDevice(presence.activeAt);
}

async function resumeFromDevice(activeAt: number) {
  const [tokens, me] = await Promise.all([storedTokens.read(), storedMe.read()]);
  if (!tokens || !me) return endSession();
  useSessionStore.setState({ tokens });
  await enter(me, activeAt);
  void refreshMe();
}

async function resumeFromCookie(activeAt: number) {
  try {
    await renewTokens();
    await enter(await callServer(getMe, {}, { background: true }), activeAt);
  } catch (error) {
    if (hasCode(error, "token_expired")) return endSession("expired");
    if (hasCode(error, "access_restricted")) return endSession("restricted");
    throw error;
  }
}

function endOnServer({ accessToken, refreshToken }: Tokens) {
  const body = { refreshToken, client: clientKind } as const;
  return reach((client) => {
    const renewToken = async () => (await client.call(refreshTokens, { body }, {})).accessToken;
    return client.call(signOut, {}, { accessToken, renewToken });
  });
}

/** Signs out at once, even offline: the server then ends the sign-in when it goes idle. */
export async function signOutByHand() {
  const { me, tokens } = useSessionStore.getState();
  if (!me || !tokens) return;
  const steps = [endSession("by_hand"), dropQueue(me.user.id), endOnServer(tokens)];
  await (signingOut = Promise.allSettled(steps));
}
