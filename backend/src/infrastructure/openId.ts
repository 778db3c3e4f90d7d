import type { Tables } from "./database/database";

export type ProviderClient = Omit<Tables["providers"], "companyId">;

/** What ties a provider's answer to the one visit that we sent it. */
interface VisitSecrets {
  state: string;
  nonce: string;
  verifier: string;
}

export interface ProviderAccount {
  subject: string;
  /** Only if the provider says that it has verified it. */
  email?: string;
  name?: string;
}

const TIMEOUT_SECONDS = 10;

export const isLoopback = ({ hostname }: URL) =>
  ["127.0.0.1", "localhost", "[::1]"].includes(hostname);

async function connect({ issuer, clientId, clientSecret }: ProviderClient) {
  const oidc = await import("openid-client");
  const url = new URL(issuer);
  const execute = [oidc.enableNonRepudiationChecks];
  if (isLoopback(url)) execute.push(oidc.allowInsecureRequests);
  const options = { execute, timeout: TIMEOUT_SECONDS };
  const authentication = oidc.ClientSecretBasic(clientSecret);
  return { oidc, config: await oidc.discovery(url, clientId, undefined, authentication, options) };
}

/** The issuer as the provider itself writes it. */
export const discoverIssuer = async (provider: ProviderClient) =>
  (await connect(provider)).config.serverMetadata().issuer;

export async function authorizationUrl(
  provider: ProviderClient,
  { state, nonce, verifier }: VisitSecrets,
  { callbackUrl, email }: { callbackUrl: string; email: string }
): Promise<string> {
  const { oidc, config } = await connect(provider);
  return oidc.buildAuthorizationUrl(config, {
    redirect_uri: callbackUrl,
    scope: "openid email profile",
    login_hint: email,
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: "S256",
  }).href;
}

export async function accountFromCallback(
  provider: ProviderClient,
  { state, nonce, verifier }: VisitSecrets,
  callback: URL
): Promise<ProviderAccount> {
  const { oidc, config } = await connect(provider);
  const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier };
  const tokens = await oidc.authorizationCodeGrant(config, callback, checks);
  // Expecting a nonce makes the library insist on an ID token.
  const idToken = tokens.claims()!;
  const { email, email_verified, name } = idToken.email
    ? idToken
    : await oidc.fetchUserInfo(config, tokens.access_token, idToken.sub);
  return {
    subject: idToken.sub,
    email: email_verified === true && typeof email === "string" ? email : undefined,
    name: typeof name === "string" ? name : undefined,
  };
}
