import * as endpoints from "@staydesk/domain/accounts/userEndpoints";
import { invite, resend, revoke } from "#core/accounts/team/invites";
import { colleagueDetail, colleaguePage } from "#core/accounts/team/users";
import type { Context } from "#core/context";
import type { Platform } from "#core/platform";
import type { Routes } from "../http/routes";

const withLink = async (context: Context, changed: { id: string; inviteUrl?: string }) => ({
  ...(await colleagueDetail(context, changed.id)),
  inviteUrl: changed.inviteUrl,
});

export function userRoutes(routes: Routes, { settings }: Platform) {
  routes.read(endpoints.listUsers, "member", (context, { query }) => colleaguePage(context, query));
  routes.read(endpoints.getUser, "member", (context, { params }) =>
    colleagueDetail(context, params.id)
  );

  routes.change(
    endpoints.inviteUser,
    { policy: "admin", activity: "user.invited", detail: ({ role }) => role },
    async (context, { body }) => withLink(context, await invite(context, settings, body))
  );
  routes.change(
    endpoints.resendInvite,
    { policy: "admin", activity: "user.invite_resent" },
    async (context, { params }) => withLink(context, await resend(context, settings, params.id))
  );
  routes.change(
    endpoints.revokeInvite,
    { policy: "admin", activity: "user.invite_revoked" },
    async (context, { params }) => {
      await revoke(context, params.id);
      return colleagueDetail(context, params.id);
    }
  );
}
