import { readdirSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { acrossCompanies } from "#infrastructure/database/scope";
import { startAgency } from "../support/bookings";
import { addCompany } from "../support/people";
import { startServer } from "../support/server";
import { addPrivateRecords, PRIVATE } from "./records";

// Each file in rows/ maps a route to `[access, prepare?]`. `prepare` runs before every call, makes
// whatever records of `world.owner` the call needs, and returns `{ params, query, body }`.

const OK = "ok";
const RESTRICTED = "403 access_restricted";
const MISSING = "404 not_found";
const NOT_ADMIN = "422 admin_required";

/** What the owner, a colleague, their admin and another company's admin get, by kind of access. */
const ANSWERS = {
  member: { owner: OK, colleague: OK, admin: OK, outsider: OK },
  admin: { owner: NOT_ADMIN, colleague: NOT_ADMIN, admin: OK, outsider: OK },
  companyRecord: { owner: OK, colleague: OK, admin: OK, outsider: MISSING },
  privateRecord: { owner: OK, colleague: MISSING, admin: OK, outsider: MISSING },
  personalRecord: { owner: OK, colleague: MISSING, admin: MISSING, outsider: MISSING },
  adminRecord: { owner: NOT_ADMIN, colleague: NOT_ADMIN, admin: OK, outsider: MISSING },
};
const SHUT_OUT = { nobody: RESTRICTED, deactivated: RESTRICTED, suspended: RESTRICTED };

/** Writes that change no record. */
const OFF_THE_TRAIL = ["POST /auth/heartbeat", "POST /notices/read"];

const features = await Promise.all(
  readdirSync(new URL("rows", import.meta.url)).map(async (file) => [
    file.replace(".ts", ""),
    (await import(`./rows/${file.replace(".ts", "")}.ts`)).rows,
  ])
);

async function createWorld() {
  const agency = await startAgency({ offer: { allotment: 900 } });
  const { server, company, agent: owner, colleague, admin } = agency;
  const outsider = (await addCompany(server)).admin;
  const world = { ...agency, owner, outsider };
  await addPrivateRecords(world);

  const db = acrossCompanies(server.db);
  /** An admin, whom nothing but the status of `table`'s row keeps out. */
  const adminWhile = (table, id, status) => ({
    ...admin,
    async call(...request) {
      const set = (value) => db.updateTable(table).set({ status: value }).where("id", "=", id);
      await set(status).execute();
      return admin.call(...request).finally(() => set("active").execute());
    },
  });
  const callers = {
    owner,
    colleague,
    admin,
    outsider,
    nobody: { ...owner, ...server.nobody },
    deactivated: adminWhile("users", admin.id, "deactivated"),
    suspended: adminWhile("companies", company.id, "suspended"),
  };
  const trailLength = async () => (await db.selectFrom("activity").select("id").execute()).length;
  return { world, callers, trailLength };
}

async function tryRoute({ world, callers, trailLength }, route, prepare, who) {
  const [method, pattern] = route.split(" ");
  const caller = callers[who];
  const { params = {}, ...input } = (await prepare?.({ ...world, caller })) ?? {};
  const before = await trailLength();
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const { status, body } = await caller.call(method, path, input);

  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  const secrets = {
    colleague: [PRIVATE],
    outsider: [PRIVATE, world.company.id, world.owner.id, world.owner.email],
  };
  const leaked = (secrets[who] ?? []).filter((secret) => text.includes(secret));
  expect.soft(leaked, `${route} shows ${who}`).toEqual([]);

  const changes = status < 300 && method !== "GET" && !OFF_THE_TRAIL.includes(route);
  expect.soft((await trailLength()) > before, `${route} as ${who} is on the trail`).toBe(changes);
  return status < 300 ? OK : `${status} ${body.code}`;
}

describe("every route, tried by every kind of caller", () => {
  test.each(features)("%s", { timeout: 120_000 }, async (_feature, rows) => {
    const setting = await createWorld();
    for (const [route, [access, prepare]] of Object.entries(rows)) {
      if (access === "open") continue;
      const expected = { ...ANSWERS[access], ...SHUT_OUT };
      const answers = {};
      for (const who of Object.keys(setting.callers)) {
        answers[who] = await tryRoute(setting, route, prepare, who);
      }
      expect.soft(answers, route).toEqual(expected);
    }
  });

  test("the table names every route, and only those it calls open need no token", async () => {
    const { nobody } = await startServer();
    const { paths } = (await nobody.get("/openapi.json")).body;
    const served = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { security }]) => [
        `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
        security.length === 0,
      ])
    );
    const listed = features.flatMap(([, rows]) =>
      Object.entries(rows).map(([route, [access]]) => [route, access === "open"])
    );
    expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(served));
  });
});
