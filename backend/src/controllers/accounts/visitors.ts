import type { Tokens } from "@staydesk/domain/accounts/signInEndpoints";
import Bowser from "bowser";
import type { FastifyRequest } from "fastify";
import type { Visitor } from "#core/accounts/signIn/start";
import type { Settings } from "#infrastructure/settings";
import type { Http } from "../http/routes";

/** A phone app's requests carry the name of its system's HTTP library. */
function deviceName(userAgent: string) {
  if (userAgent.startsWith("okhttp")) return "Staydesk app, Android";
  if (userAgent.includes("CFNetwork")) return "Staydesk app, iOS";
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  return os.name ? [browser.name, os.name].filter(Boolean).join(", ").slice(0, 60) : null;
}

export const visitorOf = ({ ip, headers }: FastifyRequest): Visitor => ({
  address: ip,
  device: headers["user-agent"] ? deviceName(headers["user-agent"]) : null,
});

export function refreshCookie({ publicUrl }: Settings) {
  const secure = publicUrl.startsWith("https:");
  return {
    name: secure ? "__Secure-staydesk_refresh" : "staydesk_refresh",
    options: { path: "/api/auth", httpOnly: true, sameSite: "strict", secure } as const,
  };
}

/** A browser gets its refresh token where no script can read it. */
export function handOut<Reply extends Tokens>(
  settings: Settings,
  { reply }: Http,
  client: string | undefined,
  tokens: Reply
): Reply {
  if (client !== "web" || !tokens.refreshToken) return tokens;
  const { name, options } = refreshCookie(settings);
  reply.setCookie(name, tokens.refreshToken, options);
  return { ...tokens, refreshToken: undefined };
}
