import type { Tokens } from "@staydesk/domain/accounts/signInEndpoints";
import Bowser from "bowser";
import type { FastifyRequest } from "fastify";
import type { Visitor } from "#core/accounts/signIn/start";
import type { Settings } from "#infrastructure/settings";
import type { Http } from "../http/routes";

export const REFRESH_COOKIE = "staydesk_refresh";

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

export const cookieOptions = ({ publicUrl }: Settings) =>
  ({
    path: "/api/auth",
    httpOnly: true,
    sameSite: "strict",
    secure: publicUrl.startsWith("https:"),
  }) as const;

/** A browser gets its refresh token where no script can read it. */
export function handOut<Reply extends Tokens>(
  settings: Settings,
  { reply }: Http,
  client: string | undefined,
  tokens: Reply
): Reply {
  if (client !== "web" || !tokens.refreshToken) return tokens;
  reply.setCookie(REFRESH_COOKIE, tokens.refreshToken, cookieOptions(settings));
  return { ...tokens, refreshToken: undefined };
}
