import type { SignedIn } from "@staydesk/domain/accounts/signInEndpoints";
import { Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import type { IdentityRow } from "#infrastructure/database/tables/accounts";
import type { Platform } from "../../platform";
import { proveCode, provePassword } from "./proofs";
import { startSignIn, type Visitor } from "./start";

/** Locks the identity, so that a password replaced while it was being checked opens nothing. */
export const lockUnchanged = (db: Database, { id, passwordHash }: IdentityRow) =>
  db
    .updateTable("identities")
    .set({ passwordHash })
    .where("id", "=", id)
    .where("passwordHash", "=", passwordHash)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("invalid_credentials"));

export async function signInWithPassword(
  platform: Platform,
  { email, password, code }: { email: string; password: string; code?: string },
  visitor: Visitor
): Promise<SignedIn> {
  const { address } = visitor;
  const { identity, ...user } = await provePassword(platform, { email, password, address });
  if (identity.totpSecret) {
    if (!code) throw new Refusal("code_required");
    const isRight = await proveCode(platform, identity, { ...user, code, address });
    if (!isRight) throw new Refusal("invalid_code");
  }
  return platform.db.transaction().execute(async (db) => {
    await lockUnchanged(db, identity);
    return startSignIn(platform, db, user, { ...visitor, method: "Password" });
  });
}
