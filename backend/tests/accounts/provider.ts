import { onTestFinished } from "vitest";
import { staydesk } from "../support/command";
import { CLIENT, startOpenIdProvider } from "./openIdProvider";

/** A company's provider, as the operator and a browser use it. */
export async function startProvider() {
  const provider = await startOpenIdProvider("http://127.0.0.1:8080");
  onTestFinished(provider.stop);

  return {
    ...provider,

    connect(server, companyId) {
      const environment = { ...server.environment, SSO_CLIENT_SECRET: CLIENT.client_secret };
      return staydesk({ ...server, environment }, ...provider.connectCommand(companyId, "x.test"));
    },

    /** Follows the provider's redirects as a browser would, and gives the way back to us. */
    async visit(url, claims) {
      provider.vouchFor(claims);
      const cookies = [];
      while (new URL(url).origin === provider.issuer) {
        const headers = { cookie: cookies.join("; ") };
        const response = await fetch(url, { redirect: "manual", headers });
        cookies.unshift(...response.headers.getSetCookie().map((line) => line.split(";")[0]));
        url = new URL(response.headers.get("location"), provider.issuer).href;
      }
      return url;
    },
  };
}
