import { Refusal } from "@staydesk/domain/refusal";
import type { Member } from "#core/accounts/members";

function member({ twoStepDue }: Member) {
  if (twoStepDue) throw new Refusal("two_step_required");
}

function admin(caller: Member) {
  member(caller);
  if (caller.user.role !== "admin") throw new Refusal("admin_required");
}

/** Who may call a route, once signed in. Which records they reach is decided by the queries. */
export const policies = {
  /** Includes a user who must first set up two-step sign-in. */
  signedIn: () => {},
  member,
  admin,
} satisfies Record<string, (caller: Member) => void>;

export type Policy = keyof typeof policies;
