import { Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import type { IdentityRow } from "#infrastructure/database/tables/accounts";
import { verifyPassword } from "#infrastructure/passwords";
import { systemContext } from "../../context";
import type { Platform } from "../../platform";
import { recordActivity } from "../../records/activity";
import { holderOf } from "../identities";
import { admitUser, type UserKey } from "../members";
import { throttled, type Attempt } from "../throttle";
import { spendCode } from "./twoStepCodes";

interface Claimant {
  companyId?: string | null;
  userId?: string | null;
  address: string;
}

/** An attempt on an address that belongs to no company has no trail to enter. */
export const failureRecorder =
  ({ clock }: Platform, { companyId, userId, address }: Claimant, detail: string) =>
  async (db: Database) => {
    if (!companyId || !userId) return;
    const entry = { action: "access.failed", actorId: userId, detail, address } as const;
    await recordActivity(systemContext(companyId, db, clock()), entry);
  };

/**
 * Tries from where the user has signed in before have a count of their own, so that neither a
 * stranger's guesses nor a large office's typing slips can shut them out.
 */
export async function passwordAttempt(
  db: Database,
  email: string,
  { userId, address }: Claimant
): Promise<Attempt> {
  const earlierSignIn = await db
    .selectFrom("signIns")
    .select("id")
    .where("userId", "=", userId ?? "")
    .where("address", "=", address)
    .limit(1)
    .executeTakeFirst();
  if (earlierSignIn) return { secret: "password", account: `${email} at ${address}` };
  return { secret: "password", account: email, address };
}

/** Whose password this is, provided that they may enter. */
export async function provePassword(
  platform: Platform,
  { email, password, address }: { email: string; password: string; address: string }
): Promise<UserKey & { identity: IdentityRow }> {
  const holder = await holderOf(platform.db, email);
  const claimant = { ...holder, address };
  const isRight = await throttled(
    platform,
    await passwordAttempt(platform.db, email, claimant),
    () => verifyPassword(holder?.passwordHash, password),
    failureRecorder(platform, claimant, "Wrong password")
  );
  if (!holder || !isRight) throw new Refusal("invalid_credentials");

  const { companyId, userId, status, ...identity } = holder;
  if (status !== "active") await failureRecorder(platform, claimant, "Not active")(platform.db);
  if (!companyId || !userId) throw new Refusal("access_restricted");
  await admitUser(platform.db, { companyId, userId });
  return { companyId, userId, identity };
}

/** Whether `code` is the identity's current two-step code or one of its recovery codes. */
export const proveCode = (
  platform: Platform,
  identity: IdentityRow,
  { code, ...claimant }: Claimant & { code: string }
) =>
  throttled(
    platform,
    { secret: "code", account: identity.id, address: claimant.address },
    () => spendCode({ db: platform.db, now: platform.clock() }, identity, code),
    failureRecorder(platform, claimant, "Wrong two-step code")
  );
