import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import Provider from "oidc-provider";
import { onTestFinished } from "vitest";
import { staydesk } from "../support/command";

const CLIENT = { client_id: "staydesk", client_secret: "a secret for tests" };
const CALLBACK = "http://127.0.0.1:8080/api/auth/sso/callback";
const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

/** A real OpenID Connect provider on loopback, which takes any visitor to be whom the test says. */
export async function startProvider() {
  const http = createServer().listen(0, "127.0.0.1");
  await once(http, "listening");
  const stop = () => void http.close().closeAllConnections();
  onTestFinished(stop);
  const issuer = `http://127.0.0.1:${http.address().port}`;

  let person;
  const provider = new Provider(issuer, {
    clients: [{ ...CLIENT, redirect_uris: [CALLBACK] }],
    claims: { email: ["email", "email_verified"], profile: ["name"] },
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: ["a key for tests"] },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 60, Grant: 60, IdToken: 60, Interaction: 60, Session: 60 },
    findAccount: (_context, accountId) => ({ accountId, claims: () => person }),
  });
  const answer = provider.callback();
  http.on("request", async (request, response) => {
    if (!request.url.startsWith("/interaction")) return answer(request, response);
    const grant = new provider.Grant({ accountId: person.sub, clientId: CLIENT.client_id });
    grant.addOIDCScope("openid email profile");
    const result = { login: { accountId: person.sub }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  });

  return {
    issuer,
    stop,

    connect: (server, companyId, domain = "x.test") =>
      staydesk(
        {
          ...server,
          environment: { ...server.environment, SSO_CLIENT_SECRET: CLIENT.client_secret },
        },
        ...`company connect ${companyId} --issuer ${issuer} --domain ${domain}`.split(" "),
        `--client-id=${CLIENT.client_id}`
      ),

    /** Follows the provider's redirects as a browser would, and gives the way back to us. */
    async visit(url, claims) {
      person = { email_verified: true, ...claims };
      const cookies = [];
      while (url.startsWith(issuer)) {
        const headers = { cookie: cookies.join("; ") };
        const response = await fetch(url, { redirect: "manual", headers });
        cookies.unshift(...response.headers.getSetCookie().map((line) => line.split(";")[0]));
        url = new URL(response.headers.get("location"), issuer).href;
      }
      return url;
    },
  };
}
