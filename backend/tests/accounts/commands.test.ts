import { randomUUID } from "node:crypto";
import { DAY } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { staydesk } from "../support/command";
import { addCompany } from "../support/people";
import { startServer } from "../support/server";
import {
  accept,
  enrol,
  join,
  logIn,
  NEW_PASSWORD,
  outcome,
  reset,
  sessionOf,
  startTeam,
  trailOf,
} from "./support";

const create = (server, flags = {}) => {
  const usual = {
    name: "Fjord Reiser",
    country: "no",
    currency: "NOK",
    "admin-email": "Ada@x.test",
  };
  const args = Object.entries({ ...usual, ...flags }).map(([flag, text]) => `--${flag}=${text}`);
  return staydesk(server, "company", "create", ...args, "--json");
};

describe("staydesk company", () => {
  test("create makes an empty company, whose first admin joins by the printed link", async () => {
    const server = await startServer();
    const { companyId, inviteUrl } = JSON.parse((await create(server)).stdout);
    const ada = sessionOf(server, await accept(server, inviteUrl));
    expect(ada).toMatchObject({ email: "ada@x.test", role: "admin", companyId });
    expect(ada.company).toMatchObject({ legalName: "Fjord Reiser", country: "NO" });
    expect((await ada.get("/reservations")).body.items).toEqual([]);
    const { stdout } = await staydesk(server, "company", "list");
    expect(stdout).toMatch(new RegExp(`${companyId} +active +NO +NOK +1 +Fjord Reiser`));
  });

  test("create names each bad flag, and makes nothing", async () => {
    const server = await startServer();
    const { code, stderr } = await create(server, { country: "XX", "admin-email": "ada" });
    expect(code).toBe(1);
    expect(stderr).toMatch(/^--country: .*\n--admin-email: /);
    expect((await staydesk(server, "company", "list", "--json")).stdout).toBe("[]\n");
  });

  test("suspend shuts out users and invites at once, until activate", async () => {
    const { server, company, admin, ana } = await startTeam();
    const { inviteUrl } = (await admin.post("/users", { email: "ben@x.test", role: "agent" })).body;
    const tryAll = async () =>
      (
        await Promise.all([ana.get("/me"), logIn(server, ana.email), accept(server, inviteUrl)])
      ).map(({ status }) => status);
    await staydesk(server, "company", "suspend", company.id);
    expect(await tryAll()).toEqual([403, 403, 403]);
    await staydesk(server, "company", "activate", company.id);
    expect(await tryAll()).toEqual([200, 200, 200]);
    expect(await trailOf(admin, { kind: "company" })).toEqual([
      "company.activated",
      "company.suspended",
    ]);
  });

  test("suspend fails for an id that no company has", async () => {
    const { code, stderr } = await staydesk(
      await startServer(),
      "company",
      "suspend",
      randomUUID()
    );
    expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining("No company") });
  });
});

describe("staydesk user", () => {
  test("invite replaces a first admin's expired link", async () => {
    const server = await startServer();
    const { companyId } = JSON.parse((await create(server)).stdout);
    server.advance(8 * DAY);
    const { stdout } = await staydesk(
      server,
      "user",
      "invite",
      "ada@x.test",
      "--company",
      companyId
    );
    expect((await accept(server, stdout.trim())).body.user.role).toBe("admin");
  });

  test("reset-password and clear-two-step rescue someone who lost both", async () => {
    const { server, admin, ana } = await startTeam();
    await enrol(server, ana);
    await staydesk(server, "user", "clear-two-step", "ANA@x.test");
    expect((await ana.get("/me")).status).toBe(401);
    await reset(
      server,
      (await staydesk(server, "user", "reset-password", ana.email)).stdout.trim()
    );
    expect((await logIn(server, ana.email, { password: NEW_PASSWORD })).status).toBe(200);
    const { items } = (await admin.get("/activity", { kind: "user.two_step_cleared" })).body;
    expect(items).toMatchObject([{ actorId: null, subjectName: "Ana Agent" }]);
  });

  test("release frees an address for another company, but not a last admin's", async () => {
    const { server, admin, ana } = await startTeam();
    const refused = await staydesk(server, "user", "release", admin.email);
    expect(refused.stderr).toContain("at least one active admin");
    await staydesk(server, "user", "release", ana.email);
    expect(outcome(await ana.get("/me"))).toBe("403 access_restricted");
    const other = await addCompany(server);
    expect((await join(server, other.admin, ana.email)).companyId).toBe(other.id);
  });

  test("release frees even the last admin of a suspended company", async () => {
    const { server, company, admin } = await startTeam();
    await staydesk(server, "company", "suspend", company.id);
    expect((await staydesk(server, "user", "release", admin.email)).code).toBe(0);
  });
});
