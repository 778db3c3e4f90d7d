import type { Instant } from "@staydesk/domain/common/dates";
import { invalidField, Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { acrossCompanies } from "#infrastructure/database/scope";
import type { IdentityRow } from "#infrastructure/database/tables/accounts";
import { newId } from "#infrastructure/ids";
import { hashPassword, isGuessable } from "#infrastructure/passwords";
import type { CompanyContext } from "../context";

export type Credentials = Partial<
  Pick<IdentityRow, "passwordHash" | "providerIssuer" | "providerSubject">
>;

export const identityOf = ({ scope }: CompanyContext, userId: string) =>
  scope
    .select("users")
    .innerJoin("identities", "identities.id", "users.identitySubject")
    .selectAll("identities")
    .where("users.id", "=", userId)
    .executeTakeFirstOrThrow(() => new Refusal("invalid_state"));

export const changeIdentity = (db: Database, id: string, columns: Partial<IdentityRow>) =>
  db.updateTable("identities").set(columns).where("id", "=", id).execute();

/** Locks the identity, so that a password replaced while it was being checked opens nothing. */
export const lockUnchanged = (db: Database, { id, passwordHash }: IdentityRow) =>
  db
    .updateTable("identities")
    .set({ passwordHash })
    .where("id", "=", id)
    .where("passwordHash", "=", passwordHash)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("invalid_credentials"));

/** The identity that signs in with an address, and its user if it has one. */
export const holderOf = (db: Database, email: string) =>
  acrossCompanies(db)
    .selectFrom("identities")
    .leftJoin("users", "users.identitySubject", "identities.id")
    .selectAll("identities")
    .select(["users.id as userId", "users.companyId", "users.status"])
    .where("identities.email", "=", email)
    .executeTakeFirst();

/**
 * Always a fresh identity, so that nothing an admin of one company can set or reset is honoured by
 * another. It takes the address from an earlier identity, unless that one is still active.
 */
export async function createIdentity(
  { db, now }: { db: Database; now: Instant },
  email: string,
  credentials: Credentials
): Promise<string> {
  const inUse = () => new Refusal("address_in_use");
  const earlier = await db
    .updateTable("identities")
    .set({ email: null })
    .where("email", "=", email)
    .returning("id")
    .executeTakeFirst();
  const activeUser =
    earlier &&
    (await acrossCompanies(db)
      .selectFrom("users")
      .select("id")
      .where("identitySubject", "=", earlier.id)
      .where("status", "=", "active")
      .executeTakeFirst());
  if (activeUser) throw inUse();

  const { id } = await db
    .insertInto("identities")
    .values({ id: newId(), email, ...credentials, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(inUse);
  return id;
}

/** The hash of a password that someone has just chosen in `field`. */
export async function hashChosenPassword(field: string, password: string, ownWords: string[]) {
  if (await isGuessable(password, ["staydesk", ...ownWords])) {
    throw invalidField(field, "This password is too easy to guess. Try a few unrelated words");
  }
  return hashPassword(password);
}
