import { Refusal } from "@staydesk/domain/refusal";
import type { Caller } from "#core/context";

/** Who may call a route, once signed in. Which records they reach is decided by the queries. */
export const policies = {
  member: () => {},
  admin: ({ user }) => {
    if (user.role !== "admin") throw new Refusal("admin_required");
  },
} satisfies Record<string, (caller: Caller) => void>;

export type Policy = keyof typeof policies;
