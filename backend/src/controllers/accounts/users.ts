import * as endpoints from "@staydesk/domain/accounts/userEndpoints";
import { issueReset } from "#core/accounts/recovery";
import { changeColleague } from "#core/accounts/team/changes";
import { openWorkOf } from "#core/accounts/team/handOver";
import { invite, resend, revoke } from "#core/accounts/team/invites";
import { colleagueDetail, colleaguePage } from "#core/accounts/team/users";
import { clearTwoStepOf } from "#core/accounts/twoStep";
import type { Context } from "#core/context";
import type { Platform } from "#core/platform";
import type { Routes } from "../http/routes";

const withLink = async (context: Context, changed: { id: string; inviteUrl?: string }) => ({
  ...(await colleagueDetail(context, changed.id)),
  inviteUrl: changed.inviteUrl,
});

const statusActivities = { active: "user.reactivated", deactivated: "user.deactivated" } as const;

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

  routes.read(endpoints.getOpenWork, "admin", (context, { params }) =>
    openWorkOf(context, params.id)
  );
  routes.change(
    endpoints.changeUser,
    {
      policy: "admin",
      activity: ({ body }) => (body.status ? statusActivities[body.status] : "user.role_changed"),
      detail: (_reply, { body }) => body.role,
    },
    async (context, { params, body }) =>
      withLink(context, await changeColleague(context, settings, params.id, body))
  );

  routes.change(
    endpoints.issuePasswordReset,
    { policy: "admin", activity: "user.reset_issued" },
    async (context, { params }) => ({ resetUrl: await issueReset(context, settings, params.id) })
  );
  routes.change(
    endpoints.clearTwoStep,
    { policy: "admin", activity: "user.two_step_cleared" },
    async (context, { params }) => {
      await clearTwoStepOf(context, params.id);
      return colleagueDetail(context, params.id);
    }
  );
}
