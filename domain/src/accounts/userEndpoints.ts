import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { id, idParams, version } from "../common/fields";
import { pageOf, pageQuery } from "../common/paging";
import { email, role } from "./fields";
import { userSchema, userStatuses } from "./schemas";

const colleagueSchema = userSchema.extend({
  inviteExpiresAt: z.string().nullable(),
  lastActiveAt: z.string().nullable().describe("Null for agents, who are not shown it"),
  twoStep: z.boolean().nullable().describe("Null for agents, who are not shown it"),
  mailDelayed: z.boolean().describe("A link could not be mailed yet, and will be tried again"),
});

const changedColleagueSchema = colleagueSchema.extend({
  inviteUrl: z.string().optional().describe("A new invite's link, if this server sends no mail"),
});

export type Colleague = z.output<typeof colleagueSchema>;

export const listUsers = endpoint({
  method: "GET",
  path: "/users",
  summary: "The company's users, by e-mail address",
  query: pageQuery.extend({ status: z.enum(userStatuses).optional() }),
  reply: pageOf(colleagueSchema),
});

export const getUser = endpoint({
  method: "GET",
  path: "/users/:id",
  summary: "One of the company's users",
  params: idParams,
  reply: colleagueSchema,
});

export const inviteUser = endpoint({
  method: "POST",
  path: "/users",
  summary: "Invite a colleague. Inviting them again replaces their link",
  body: z.object({ email, role }),
  reply: changedColleagueSchema,
  creates: true,
});

export const changeUser = endpoint({
  method: "PATCH",
  path: "/users/:id",
  summary: "Change a user's role, deactivate or reactivate them, or hand over their work",
  params: idParams,
  body: z
    .object({
      version,
      role: role.optional(),
      status: z.enum(["active", "deactivated"], "Choose active or deactivated").optional(),
      handOverTo: id.optional().describe("Takes over upcoming reservations and open requests"),
    })
    .refine((change) => change.role ?? change.status ?? change.handOverTo, {
      path: ["role"],
      error: "Give a role, a status or someone to hand over to",
    }),
  reply: changedColleagueSchema,
});

export const resendInvite = endpoint({
  method: "POST",
  path: "/users/:id/invite",
  summary: "Replace an invite's link with a new one",
  params: idParams,
  reply: changedColleagueSchema,
});

export const revokeInvite = endpoint({
  method: "DELETE",
  path: "/users/:id/invite",
  summary: "Withdraw an invite",
  params: idParams,
  reply: colleagueSchema,
});

export const getOpenWork = endpoint({
  method: "GET",
  path: "/users/:id/work",
  summary: "What a hand-over of this user's work would move",
  params: idParams,
  reply: z.object({ reservations: z.number(), requests: z.number() }),
});

export const issuePasswordReset = endpoint({
  method: "POST",
  path: "/users/:id/password-reset",
  summary: "Mail an active colleague a reset link, or get one to pass on",
  params: idParams,
  reply: z.object({ resetUrl: z.string().optional().describe("If this server sends no mail") }),
});

export const clearTwoStep = endpoint({
  method: "DELETE",
  path: "/users/:id/two-step",
  summary: "Clear the two-step sign-in of a colleague who lost their phone",
  params: idParams,
  reply: colleagueSchema,
});

export type Invitation = z.output<typeof inviteUser.body>;
export type UserChange = z.output<typeof changeUser.body>;
