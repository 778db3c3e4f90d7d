import * as endpoints from "@staydesk/domain/accounts/userEndpoints";
import type { Colleague, UserChange } from "@staydesk/domain/accounts/userEndpoints";
import type { IconName } from "@/components/common/Icon";
import { save } from "@/stores/saving";
import { isRevoked } from "./Colleague";

interface ColleagueAction {
  icon: IconName;
  danger?: boolean;
  offered(colleague: Colleague, isSelf: boolean): boolean;
  /** A server that sends no mail replies with the link to pass on. */
  perform(
    colleague: Colleague
  ): Promise<{ status?: string; inviteUrl?: string; resetUrl?: string }>;
}

const change =
  (fields: Omit<UserChange, "version">) =>
  ({ id, version }: Colleague) =>
    save(endpoints.changeUser, { params: { id }, body: { version, ...fields } });

const actions = {
  promote: {
    icon: "swap-vertical-outline",
    offered: ({ role, status }) => role === "agent" && status !== "deactivated",
    perform: change({ role: "admin" }),
  },
  demote: {
    icon: "swap-vertical-outline",
    offered: ({ role, status }, isSelf) => role === "admin" && status !== "deactivated" && !isSelf,
    perform: change({ role: "agent" }),
  },
  stepDown: {
    icon: "swap-vertical-outline",
    offered: (_colleague, isSelf) => isSelf,
    perform: change({ role: "agent" }),
  },
  resend: {
    icon: "mail-outline",
    offered: ({ status }) => status === "invited",
    perform: ({ id }) => save(endpoints.resendInvite, { params: { id } }),
  },
  revoke: {
    icon: "close-circle-outline",
    danger: true,
    offered: ({ status }) => status === "invited",
    perform: ({ id }) => save(endpoints.revokeInvite, { params: { id } }),
  },
  reset: {
    icon: "key-outline",
    offered: ({ status }, isSelf) => status === "active" && !isSelf,
    perform: ({ id }) => save(endpoints.issuePasswordReset, { params: { id } }),
  },
  clearTwoStep: {
    icon: "shield-outline",
    offered: ({ status, twoStep }, isSelf) => status === "active" && twoStep === true && !isSelf,
    perform: ({ id }) => save(endpoints.clearTwoStep, { params: { id } }),
  },
  reactivate: {
    icon: "person-add-outline",
    offered: (colleague) => colleague.status === "deactivated" && !isRevoked(colleague),
    perform: change({ status: "active" }),
  },
  inviteAgain: {
    icon: "mail-outline",
    offered: isRevoked,
    perform: ({ email, role }) => save(endpoints.inviteUser, { body: { email, role } }),
  },
} satisfies Record<string, ColleagueAction>;

export type ActionName = keyof typeof actions;

/** What an admin can do to a colleague after one confirmation. Deactivating asks for more. */
export const colleagueActions: Record<ActionName, ColleagueAction> = actions;

export const actionNames = Object.keys(actions) as ActionName[];
