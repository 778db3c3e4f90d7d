import { INVITE_LIFETIME } from "@staydesk/domain/accounts/signInLimits";
import type { Invitation } from "@staydesk/domain/accounts/userEndpoints";
import { plusTime } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import { newId } from "#infrastructure/ids";
import type { CompanyContext } from "../../context";
import type { Link } from "../links";
import { lockCompany } from "../lockCompany";
import { findUserRow } from "../members";
import { deactivate } from "./users";

/** Looks at no other company, so it cannot reveal that the address is in use there. */
export async function invite(context: CompanyContext, { email, role }: Invitation): Promise<Link> {
  const { scope, now } = context;
  const expiresAt = plusTime(now, INVITE_LIFETIME);
  const invited = { role, status: "invited", inviteExpiresAt: expiresAt } as const;

  await lockCompany(context);
  const { id } = await scope
    .insert("users", { id: newId(), email, fullName: "", ...invited, version: 1, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(["companyId", "email"])
        .doUpdateSet((it) => ({ ...invited, version: it("users.version", "+", 1) }))
        .where("users.status", "!=", "active")
    )
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("already_member"));
  return { kind: "invite", companyId: scope.companyId, userId: id, expiresAt };
}

async function lockInvited(context: CompanyContext, id: string) {
  await lockCompany(context);
  const user = await findUserRow(context, id);
  if (user.status !== "invited") throw new Refusal("invalid_state");
  return user;
}

export const resend = async (context: CompanyContext, id: string) =>
  invite(context, await lockInvited(context, id));

export async function revoke(context: CompanyContext, id: string) {
  await lockInvited(context, id);
  await deactivate(context, id);
}
