import { roleDetails } from "@staydesk/domain/accounts/activities";
import type { User } from "@staydesk/domain/accounts/schemas";
import * as endpoints from "@staydesk/domain/accounts/userEndpoints";
import { deliverLink, type Link } from "#core/accounts/links";
import { findUserRow } from "#core/accounts/members";
import { resetLinkFor } from "#core/accounts/recovery";
import { changeColleague } from "#core/accounts/team/changes";
import { openWorkOf } from "#core/accounts/team/handOver";
import { invite, resend, revoke } from "#core/accounts/team/invites";
import { colleagueDetail, colleaguePage } from "#core/accounts/team/users";
import { clearTwoStepOf } from "#core/accounts/twoStep";
import type { Context } from "#core/context";
import type { Platform } from "#core/platform";
import { Unchanged } from "#core/records/activity";
import type { Routes } from "../http/routes";

const statusActivities = { active: "user.reactivated", deactivated: "user.deactivated" } as const;

const activityOf = ({ body: { status } }: { body: endpoints.UserChange }, before: User) =>
  status && status !== before.status ? statusActivities[status] : "user.role_changed";

export function userRoutes(routes: Routes, { settings }: Platform) {
  async function sendInvite(context: Context, link: Link) {
    const inviteUrl = await deliverLink(context, settings, link);
    return { ...(await colleagueDetail(context, link.userId)), inviteUrl };
  }

  routes.read(endpoints.listUsers, "member", (context, { query }) => colleaguePage(context, query));
  routes.read(endpoints.getUser, "member", (context, { params }) =>
    colleagueDetail(context, params.id)
  );

  routes.change(
    endpoints.inviteUser,
    { policy: "admin", activity: "user.invited", detail: ({ role }) => roleDetails[role] },
    async (context, { body }) => sendInvite(context, await invite(context, body))
  );
  routes.change(
    endpoints.resendInvite,
    { policy: "admin", activity: "user.invite_resent" },
    async (context, { params }) => sendInvite(context, await resend(context, params.id))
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
      activity: activityOf,
      detail: (_reply, { body }) => body.role && roleDetails[body.role],
      prepare: (context, { params }) => findUserRow(context, params.id),
    },
    async (context, { params, body }) => {
      const link = await changeColleague(context, params.id, body);
      if (link) return sendInvite(context, link);
      const after = await colleagueDetail(context, params.id);
      // A hand-over has written an entry of its own.
      return after.version === body.version ? new Unchanged(after) : after;
    }
  );

  routes.change(
    endpoints.issuePasswordReset,
    { policy: "admin", activity: "user.reset_issued" },
    async (context, { params }) => ({
      resetUrl: await deliverLink(context, settings, await resetLinkFor(context, params.id)),
    })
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
