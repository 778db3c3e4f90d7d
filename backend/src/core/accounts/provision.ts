import type { User } from "@staydesk/domain/accounts/schemas";
import { CompanyScope } from "#infrastructure/database/scope";
import { newId } from "#infrastructure/ids";
import type { Platform } from "../platform";
import { createIdentity } from "./identities";
import { userView } from "./views";

// Sample accounts, which skip the invite.

type Store = Pick<Platform, "db" | "clock">;

interface Login {
  email: string;
  passwordHash: string;
}

/** An account that belongs to no company. */
export const provisionIdentity = ({ db, clock }: Store, { email, passwordHash }: Login) =>
  createIdentity({ db, now: clock() }, email, { passwordHash });

export async function provisionUser(
  store: Store,
  companyId: string,
  { passwordHash, ...person }: Login & Pick<User, "fullName" | "role"> & { phone?: string }
): Promise<User> {
  const row = await new CompanyScope(store.db, companyId)
    .insert("users", {
      ...person,
      id: newId(),
      identitySubject: await provisionIdentity(store, { email: person.email, passwordHash }),
      status: "active",
      version: 1,
      createdAt: store.clock(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return userView(row);
}

export const replacePasswordHash = (
  { db }: Pick<Store, "db">,
  emails: string[],
  passwordHash: string
) => db.updateTable("identities").set({ passwordHash }).where("email", "in", emails).execute();
