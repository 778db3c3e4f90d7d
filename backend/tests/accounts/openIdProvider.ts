import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { mock } from "node:test";

export const CLIENT = { client_id: "staydesk", client_secret: "a secret for tests" };

const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const LIFETIMES = { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 };

/** The library warns that Node 20 and its in-memory store are not for production. */
async function createQuietly(issuer, configuration) {
  const warnings = mock.method(console, "warn", () => {});
  try {
    const { Provider } = await import("oidc-provider");
    return new Provider(issuer, configuration);
  } finally {
    warnings.mock.restore();
  }
}

/** A real OpenID Connect provider on loopback, which takes any visitor to be whom the test says. */
export async function startOpenIdProvider(staydeskUrl) {
  const http = createServer().listen(0, "127.0.0.1");
  await once(http, "listening");
  const issuer = `http://127.0.0.1:${http.address().port}`;

  let person;
  let isDown = false;
  const provider = await createQuietly(issuer, {
    clients: [{ ...CLIENT, redirect_uris: [`${staydeskUrl}/api/auth/sso/callback`] }],
    claims: { email: ["email", "email_verified"], profile: ["name"] },
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: ["a key for tests"] },
    features: { devInteractions: { enabled: false } },
    ttl: LIFETIMES,
    findAccount: (_context, accountId) => ({ accountId, claims: () => person }),
  });
  const answer = provider.callback();
  http.on("request", async (request, response) => {
    if (isDown) return response.writeHead(503).end();
    if (!request.url.startsWith("/interaction")) return answer(request, response);
    const grant = new provider.Grant({ accountId: person.sub, clientId: CLIENT.client_id });
    grant.addOIDCScope("openid email profile");
    const result = { login: { accountId: person.sub }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  });

  return {
    issuer,
    /** The operator's command line, which needs the client's secret in `SSO_CLIENT_SECRET`. */
    connectCommand: (companyId, domain) =>
      `company connect ${companyId} --issuer ${issuer} --client-id ${CLIENT.client_id} --domain ${domain}`.split(
        " "
      ),
    vouchFor: (claims) => (person = { email_verified: true, ...claims }),
    goDown: () => (isDown = true),
    stop: () => void http.close().closeAllConnections(),
  };
}
