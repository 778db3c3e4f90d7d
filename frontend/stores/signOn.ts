import {
  exchangeSignOnCode,
  SIGN_ON_PAGE,
  signOnReturns,
} from "@staydesk/domain/accounts/signOnEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from "expo-crypto";
import { z } from "zod";
import { newId } from "@/services/ids";
import { apiUrl, clientKind } from "@/services/platform";
import { openSignOnPage, signOnStorage } from "@/services/signOnBrowser";
import { storedValue } from "@/services/storedValue";
import { callAsNobody } from "./signIn";

const destinationSchema = z.object({ path: z.string(), userId: z.string().optional() });

/** Where the app should open afterwards, and for whom. A browser would forget it meanwhile. */
type Destination = z.output<typeof destinationSchema>;

const pendingSignOn = storedValue(
  signOnStorage,
  "signOn",
  z.object({ state: z.string(), codeVerifier: z.string(), destination: destinationSchema })
);

async function challengeOf(verifier: string) {
  const options = { encoding: CryptoEncoding.BASE64 };
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, options);
  return digest.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

/** Opens the server's sign-in page. On a phone, resolves to the link that it came back with. */
export async function startSignOn(email: string, destination: Destination) {
  const state = newId();
  const codeVerifier = [newId(), newId(), newId()].join("-");
  await pendingSignOn.write({ state, codeVerifier, destination });
  const query = new URLSearchParams({
    redirectUri: signOnReturns[clientKind],
    state,
    codeChallenge: await challengeOf(codeVerifier),
    ...(email && { email }),
  });
  return openSignOnPage(`${apiUrl}${SIGN_ON_PAGE}?${query}`);
}

/** Swaps the page's code for tokens, provided that this device began the sign-on. */
export async function finishSignOn({ code, state }: { code?: string; state?: string }) {
  const pending = await pendingSignOn.read();
  if (!pending || pending.state !== state || !code) throw new Refusal("sign_on_expired");
  await pendingSignOn.remove();
  const body = { code, codeVerifier: pending.codeVerifier, client: clientKind } as const;
  return { ...pending, signedIn: await callAsNobody(exchangeSignOnCode, { body }) };
}
