import * as links from "@staydesk/domain/accounts/linkEndpoints";
import * as endpoints from "@staydesk/domain/accounts/signInEndpoints";
import { exchangeSignOnCode } from "@staydesk/domain/accounts/signOnEndpoints";
import { invalidField, Refusal } from "@staydesk/domain/refusal";
import { meOf } from "#core/accounts/members";
import { openReset, requestReset, resetWithLink } from "#core/accounts/recovery";
import { joinWithInvite, openInvite } from "#core/accounts/signIn/join";
import { signInWithPassword } from "#core/accounts/signIn/password";
import { rotateTokens } from "#core/accounts/signIn/refresh";
import { endSignIn } from "#core/accounts/signIns";
import { exchangeCode } from "#core/accounts/signOn/page";
import type { Platform } from "#core/platform";
import type { Routes } from "../http/routes";
import { handOut, refreshCookie, visitorOf } from "./visitors";

export function signInRoutes(routes: Routes, platform: Platform) {
  const { settings } = platform;
  const cookie = refreshCookie(settings);

  routes.open(endpoints.signIn, async ({ body }, http) => {
    const signedIn = await signInWithPassword(platform, body, visitorOf(http.request));
    return handOut(settings, http, body.client, signedIn);
  });

  routes.open(exchangeSignOnCode, async ({ body }, http) => {
    const signedIn = await exchangeCode(platform, body, visitorOf(http.request));
    return handOut(settings, http, body.client, signedIn);
  });

  routes.open(endpoints.refreshTokens, async ({ body }, http) => {
    const { cookies, ip } = http.request;
    const isBrowser = body.client === "web";
    const token = isBrowser ? cookies[cookie.name] : body.refreshToken;
    // A browser drops the cookie when it closes, which ends the sign-in and is nobody's fault.
    if (!token && isBrowser) throw new Refusal("token_expired");
    if (!token) throw invalidField("refreshToken", "Give the refresh token");
    return handOut(settings, http, body.client, await rotateTokens(platform, token, ip));
  });

  routes.change(
    endpoints.signOut,
    {
      policy: "signedIn",
      activity: "access.signed_out",
      prepare: async (_context, _input, { reply }) =>
        void reply.clearCookie(cookie.name, cookie.options),
    },
    (context) => endSignIn(context, context.signInId)
  );

  // The access check has already counted the call as activity.
  routes.mark(endpoints.sendHeartbeat, () => {});

  routes.read(endpoints.getMe, "signedIn", (context) => meOf(platform, context));
}

export function linkRoutes(routes: Routes, platform: Platform) {
  const { settings } = platform;

  routes.open(links.previewInvite, ({ body }, { request }) =>
    openInvite(platform, body.token, request.ip)
  );

  routes.open(links.acceptInvite, async ({ body }, http) => {
    const signedIn = await joinWithInvite(platform, body, visitorOf(http.request));
    return handOut(settings, http, body.client, signedIn);
  });

  routes.open(links.forgotPassword, async ({ body }, { request }) => {
    await requestReset(platform, body.email, request.ip);
    return { byMail: settings.smtpUrl !== undefined };
  });

  routes.open(links.previewReset, async ({ body }, { request }) => {
    const { user } = await openReset(platform, body.token, request.ip);
    return { email: user.email };
  });

  routes.open(links.resetPassword, ({ body }, { request }) =>
    resetWithLink(platform, body, request.ip)
  );
}
