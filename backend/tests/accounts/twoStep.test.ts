import { plusTime, SECOND } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import {
  accept,
  changeUser,
  codeAt,
  enrol,
  invite,
  join,
  logIn,
  NEW_PASSWORD,
  outcome,
  PASSWORD,
  reset,
  sessionOf,
  startTeam,
  trailOf,
} from "./support";

async function startEnrolled() {
  const team = await startTeam();
  const withCode = (code) => logIn(team.server, team.ana.email, { code });
  return { ...team, ...(await enrol(team.server, team.ana)), withCode };
}

describe("setting up two-step sign-in", () => {
  test("takes the password, and changes nothing until the app's first code", async () => {
    const { server, ana } = await startTeam();
    const start = (currentPassword) => ana.post("/me/two-step/start", { currentPassword });
    expect((await start(undefined)).body.fields).toHaveProperty("currentPassword");
    const { uri, secret } = (await start(PASSWORD)).body;
    expect(uri).toContain(`otpauth://totp/Staydesk:ana%40x.test?issuer=Staydesk&secret=${secret}`);
    const wrong = await ana.post("/me/two-step/confirm", { code: "ééé123" });
    expect(wrong.body.fields).toHaveProperty("code");
    expect((await logIn(server, ana.email)).status).toBe(200);
  });

  test("spends its first code, and cannot be started again to replace the secret", async () => {
    const { server, ana, secret, withCode } = await startEnrolled();
    expect((await withCode(codeAt(secret, server.platform.clock()))).status).toBe(401);
    const again = await ana.post("/me/two-step/start", { currentPassword: PASSWORD });
    expect(outcome(again)).toBe("409 invalid_state");
  });

  test("ends the sign-ins that were made without it", async () => {
    const { server, ana } = await startTeam();
    const elsewhere = sessionOf(server, await logIn(server, ana.email));
    await enrol(server, ana);
    expect((await elsewhere.get("/me")).status).toBe(401);
    expect((await ana.get("/me/security")).body).toMatchObject({ twoStep: true });
  });
});

describe("the second step", () => {
  test("is asked for after a right password, and a reset does not skip it", async () => {
    const { server, admin, ana, nextCode } = await startEnrolled();
    const wrongPassword = await logIn(server, ana.email, { password: "a guess" });
    expect(outcome(wrongPassword)).toBe("401 invalid_credentials");
    await reset(server, (await admin.post(`/users/${ana.id}/password-reset`)).body.resetUrl);

    const password = NEW_PASSWORD;
    expect(outcome(await logIn(server, ana.email, { password }))).toBe("401 code_required");
    expect(outcome(await logIn(server, ana.email, { password, code: nextCode() }))).toBe("200");
  });

  test("allows a phone's clock to be one step off, and no more", async () => {
    const { server, withCode } = await startEnrolled();
    // A known secret, since a random one's codes could be equal by chance.
    const secret = "JBSWY3DPEHPK3PXP";
    await server.db.updateTable("identities").set({ totpSecret: secret }).execute();
    const now = server.advance(300 * SECOND);
    const offBy = async (steps) =>
      (await withCode(codeAt(secret, plusTime(now, steps * 30 * SECOND)))).status;
    const statuses = [await offBy(-2), await offBy(2), await offBy(-1), await offBy(1)];
    expect(statuses).toEqual([401, 401, 200, 200]);
  });

  test("takes an app's code or a recovery code once, however many bring it at once", async () => {
    const { ana, nextCode, recoveryCodes, withCode } = await startEnrolled();
    for (const code of [nextCode(), recoveryCodes[0].toUpperCase()]) {
      const replies = await Promise.all([1, 2, 3].map(() => withCode(code)));
      expect(replies.map(outcome).sort()).toEqual(["200", "401 invalid_code", "401 invalid_code"]);
    }
    expect((await ana.get("/me/security")).body.recoveryCodesLeft).toBe(9);
  });

  test("does not take a colleague's recovery code", async () => {
    const { server, admin, withCode } = await startEnrolled();
    const ben = await enrol(server, await join(server, admin, "ben@x.test"));
    expect((await withCode(ben.recoveryCodes[0])).status).toBe(401);
  });

  test("backs off after five wrong codes, though the password is right each time", async () => {
    const { withCode, recoveryCodes } = await startEnrolled();
    for (let tries = 0; tries < 5; tries++) expect((await withCode("guess")).status).toBe(401);
    expect((await withCode(recoveryCodes[0])).status).toBe(429);
  });

  test("gets new recovery codes, or is turned off, only with a code", async () => {
    const { server, ana, nextCode, recoveryCodes, withCode } = await startEnrolled();
    expect((await ana.post("/me/two-step/stop", { code: "guess" })).status).toBe(400);
    const { body } = await ana.post("/me/two-step/recovery-codes", { code: nextCode() });
    expect((await withCode(recoveryCodes[0])).status).toBe(401);
    expect((await ana.post("/me/two-step/stop", { code: body.recoveryCodes[0] })).status).toBe(204);
    expect((await ana.get("/me/security")).body.recoveryCodesLeft).toBe(0);
    expect((await logIn(server, ana.email)).status).toBe(200);
  });

  test("is cleared by another admin, which ends the sign-ins and enters the trail", async () => {
    const { server, admin, ana } = await startEnrolled();
    await changeUser(admin, ana, { role: "admin" });
    expect(outcome(await ana.delete(`/users/${ana.id}/two-step`))).toBe("409 own_account");
    expect((await admin.delete(`/users/${ana.id}/two-step`)).body.twoStep).toBe(false);
    expect((await trailOf(admin))[0]).toBe("user.two_step_cleared");
    expect((await ana.get("/me")).status).toBe(401);
    expect((await logIn(server, ana.email)).status).toBe(200);
  });

  test("is not cleared for someone invited back, whose link that would void", async () => {
    const { server, admin, ana } = await startEnrolled();
    await changeUser(admin, ana, { status: "deactivated" });
    const { inviteUrl } = await invite(admin, ana.email);
    expect(outcome(await admin.delete(`/users/${ana.id}/two-step`))).toBe("409 invalid_state");
    expect(outcome(await accept(server, inviteUrl))).toBe("200");
  });
});

test("a company that requires it lets its users do nothing else until they have it", async () => {
  const { server, admin, ana } = await startTeam();
  const insist = () => admin.patch("/company/security", { requireTwoStep: true });
  expect(outcome(await insist())).toBe("409 own_two_step_first");
  await changeUser(admin, ana, { role: "admin" });
  const { nextCode } = await enrol(server, ana);
  await ana.patch("/company/security", { requireTwoStep: true });

  const ben = await join(server, ana, "ben@x.test");
  expect(ben.twoStepDue).toBe(true);
  for (const user of [ben, admin]) {
    expect(outcome(await user.get("/reservations"))).toBe("409 two_step_required");
  }
  await enrol(server, ben);
  expect((await ben.get("/reservations")).status).toBe(200);
  const stop = await ana.post("/me/two-step/stop", { code: nextCode() });
  expect(outcome(stop)).toBe("409 two_step_required");
});
