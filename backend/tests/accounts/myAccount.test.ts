import { HOUR } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import {
  logIn,
  NEW_PASSWORD,
  outcome,
  PASSWORD,
  reset,
  sessionOf,
  startTeam,
  tokenOf,
} from "./support";

const FIREFOX = "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0";

test("a user changes their name and phone, but not their role", async () => {
  const { ana } = await startTeam();
  const details = { fullName: "Ana Łuk", phone: "+48 22 123 45 67" };
  const { body } = await ana.patch("/me", { ...details, role: "admin" });
  expect(body.user).toMatchObject({ ...details, role: "agent" });
  expect((await ana.patch("/me", { phone: "" })).body.user).toMatchObject({ phone: null });
  expect((await ana.patch("/me", { phone: "call me" })).body.fields).toHaveProperty("phone");
});

test("changing the password takes the old one, and ends the other sign-ins", async () => {
  const { server, ana } = await startTeam();
  const elsewhere = sessionOf(server, await logIn(server, ana.email));
  const change = (currentPassword) =>
    ana.post("/me/password", { currentPassword, newPassword: NEW_PASSWORD });
  expect((await change("a guess")).body.fields).toHaveProperty("currentPassword");
  expect((await change(PASSWORD)).status).toBe(204);

  expect((await ana.get("/me")).status).toBe(200);
  expect((await elsewhere.get("/me")).status).toBe(401);
  expect((await logIn(server, ana.email)).status).toBe(401);
  expect((await logIn(server, ana.email, { password: NEW_PASSWORD })).status).toBe(200);
});

test("the devices are listed by name, and one can be signed out from another", async () => {
  const { server, ana } = await startTeam();
  const credentials = { email: ana.email, password: PASSWORD };
  const signInAs = (agent) =>
    server.nobody.post("/auth/login", credentials, { "user-agent": agent });
  const laptop = sessionOf(server, await signInAs(FIREFOX));
  await signInAs("okhttp/4.12.0");
  const devices = async () => (await ana.get("/me/security")).body.devices;
  expect(await devices()).toMatchObject([
    { name: "Staydesk app, Android", current: false },
    { name: "Firefox, Windows", address: "127.0.0.1", current: false },
    { name: null, current: true },
  ]);

  await ana.delete(`/me/devices/${(await devices())[1].id}`);
  expect((await laptop.get("/me")).status).toBe(401);
  expect(await devices()).toHaveLength(2);
});

describe("a reset link from an admin", () => {
  const linkFor = async (admin, { id }) =>
    (await admin.post(`/users/${id}/password-reset`)).body.resetUrl;

  test("leaves the old password alone until it is used, and then ends every sign-in", async () => {
    const { server, admin, ana } = await startTeam();
    const url = await linkFor(admin, ana);
    expect((await logIn(server, ana.email)).status).toBe(200);
    expect((await reset(server, url)).status).toBe(204);
    expect(outcome(await ana.get("/me"))).toBe("401 token_expired");
    expect((await logIn(server, ana.email, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test("says whose it is, for as long as it works", async () => {
    const { server, admin, ana } = await startTeam();
    const url = await linkFor(admin, ana);
    const preview = () => server.nobody.post("/auth/password/preview", { token: tokenOf(url) });
    expect((await preview()).body).toEqual({ email: ana.email });
    await reset(server, url);
    expect(outcome(await preview())).toBe("409 link_expired");
  });

  test.each([
    [HOUR - 1, 204],
    [HOUR, 409],
  ])("used after %i ms gives %i", async (delay, status) => {
    const { server, admin, ana } = await startTeam();
    const url = await linkFor(admin, ana);
    server.advance(delay);
    expect((await reset(server, url)).status).toBe(status);
  });

  test("is replaced by the next, which has one winner", async () => {
    const { server, admin, ana } = await startTeam();
    const [first, second] = [await linkFor(admin, ana), await linkFor(admin, ana)];
    const replies = await Promise.all([first, second, second].map((url) => reset(server, url)));
    expect(replies[0].status).toBe(409);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
  });

  test("is not for the admin's own account, and a forgotten password alone reveals none", async () => {
    const { server, admin, ana } = await startTeam();
    expect(outcome(await admin.post(`/users/${admin.id}/password-reset`))).toBe("409 own_account");
    const { body } = await server.nobody.post("/auth/password/forgot", { email: ana.email });
    expect(body).toEqual({ byMail: false });
  });
});
