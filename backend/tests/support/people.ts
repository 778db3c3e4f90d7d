import { createIdentity } from "#core/accounts/identities";
import { CompanyScope } from "#infrastructure/database/scope";
import { newId } from "#infrastructure/ids";
import { clientOf } from "./server";

/** An active user, and an API client that signs in anew whenever the test has moved the clock. */
export async function addUser(server, companyId, { fullName, role = "agent", ...columns }) {
  const { db, clock, accessTokens } = server.platform;
  const id = newId();
  const email = `${fullName.split(" ")[0].toLowerCase()}.${id.slice(-8)}@agency.test`;
  const login = columns.email ?? email;
  const identitySubject = await createIdentity({ db, now: clock() }, login, {});
  const active = { status: "active", version: 1 };
  const user = { id, identitySubject, email, fullName, role, ...active, ...columns };
  await new CompanyScope(db, companyId).insert("users", { ...user, createdAt: clock() }).execute();

  async function signIn(now) {
    const row = { id: newId(), companyId, userId: id, startedAt: now, lastActiveAt: now };
    await db.insertInto("signIns").values(row).execute();
    return accessTokens.issue(row.id, now);
  }
  const tokens = new Map();
  const token = () => {
    if (!tokens.has(clock())) tokens.set(clock(), signIn(clock()));
    return tokens.get(clock());
  };
  return { ...user, companyId, token, ...clientOf(server.app, token) };
}

/** A company with an admin and two agents. */
export async function addCompany(server, columns = {}) {
  const id = newId();
  await server.db
    .insertInto("companies")
    .values({
      id,
      legalName: "Test Travel",
      taxId: "",
      country: "FR",
      billingAddress: "",
      defaultCurrency: "EUR",
      defaultMarkup: 0,
      status: "active",
      version: 1,
      createdAt: server.platform.clock(),
      ...columns,
    })
    .execute();
  return {
    id,
    admin: await addUser(server, id, { fullName: "Ada Admin", role: "admin" }),
    agent: await addUser(server, id, { fullName: "Alex Agent" }),
    colleague: await addUser(server, id, { fullName: "Cora Colleague" }),
  };
}
