import type { UserChange } from "@staydesk/domain/accounts/userEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import type { UserRow } from "#infrastructure/database/tables/accounts";
import type { CompanyContext, Context } from "../../context";
import type { Link } from "../links";
import { lockCompany } from "../lockCompany";
import { findUserRow } from "../members";
import { handOverWork } from "./handOver";
import { invite } from "./invites";
import { deactivate, updateUser } from "./users";

const isActiveAdmin = ({ role, status }: UserRow) => role === "admin" && status === "active";

/** Refuses if the company would have no active admin without `leaving`. It must be locked. */
export async function keepAnAdmin({ scope }: CompanyContext, leaving: UserRow) {
  if (!isActiveAdmin(leaving)) return;
  await scope
    .select("users")
    .select("id")
    .where((row) => row.and({ role: "admin", status: "active" }))
    .where("id", "!=", leaving.id)
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal("last_admin"));
}

/** Someone who never joined, or whose address has since joined elsewhere, is invited afresh. */
async function reactivate(context: Context, user: UserRow) {
  const stillTheirs = await context.db
    .updateTable("identities")
    .set({ email: user.email })
    .where("id", "=", user.identitySubject)
    .where("email", "=", user.email)
    .returning("id")
    .executeTakeFirst();
  if (!stillTheirs) return invite(context, user);
  await updateUser(context, user.id, { status: "active" });
  return undefined;
}

/** Gives a new invite's link, if reactivating them took one. */
export async function changeColleague(
  context: Context,
  id: string,
  { version, role, status, handOverTo }: UserChange
): Promise<Link | undefined> {
  await lockCompany(context);
  const before = await findUserRow(context, id);
  if (before.version !== version) throw new Refusal("version_conflict");
  const after = { ...before, role: role ?? before.role, status: status ?? before.status };
  if (!isActiveAdmin(after)) await keepAnAdmin(context, before);
  // The caller may have lost the role while waiting for the lock.
  if (!isActiveAdmin(await findUserRow(context, context.user.id))) {
    throw new Refusal("admin_required");
  }

  if (after.role !== before.role) await updateUser(context, id, { role: after.role });
  if (handOverTo) await handOverWork(context, id, handOverTo);
  if (after.status === "deactivated" && before.status !== "deactivated") {
    await deactivate(context, id);
  }
  if (after.status !== "active" || before.status === "active") return undefined;
  if (before.status === "invited") throw new Refusal("invalid_state");
  return reactivate(context, after);
}
