import { TOTP } from "otpauth";
import { expect } from "vitest";
import { addCompany } from "../support/people";
import { startServer } from "../support/server";

export const PASSWORD = "lantern quartz meadow tide";
export const NEW_PASSWORD = "harbour violet cinder oak";

export const tokenOf = (url) => new URL(url).hash.replace("#token=", "");

export const outcome = ({ status, body }) => `${status} ${body.code ?? ""}`.trim();

export const logIn = (server, email, more = {}) =>
  server.nobody.post("/auth/login", { email, password: PASSWORD, ...more });

export const accept = (server, url, more = {}) =>
  server.nobody.post("/auth/invites/accept", {
    token: tokenOf(url),
    fullName: "Ana Agent",
    password: PASSWORD,
    ...more,
  });

export const refresh = (server, refreshToken) =>
  server.nobody.post("/auth/refresh", { refreshToken });

export const reset = (server, url, password = NEW_PASSWORD) =>
  server.nobody.post("/auth/password/reset", { token: tokenOf(url), password });

export const invite = async (admin, email = "ana@x.test", role = "agent") =>
  (await admin.post("/users", { email, role })).body;

/** The tokens, the user and an API client, from any reply that signs someone in. */
export function sessionOf(server, reply) {
  expect(outcome(reply)).toBe("200");
  return { ...reply.body, ...reply.body.user, ...server.withToken(reply.body.accessToken) };
}

export const join = async (server, admin, email, role) =>
  sessionOf(server, await accept(server, (await invite(admin, email, role)).inviteUrl));

/** A company with three users who have no password, and Ana, who joined by invite. */
export async function startTeam(options) {
  const server = await startServer(options);
  const company = await addCompany(server);
  return { server, company, ...company, ana: await join(server, company.admin) };
}

/** Changes a user from their latest version. */
export async function changeUser(admin, { id }, change) {
  const { body } = await admin.get(`/users/${id}`);
  return admin.patch(`/users/${id}`, { version: body.version, ...change });
}

export const codeAt = (secret, instant) =>
  new TOTP({ secret }).generate({ timestamp: Date.parse(instant) });

/** Turns on two-step sign-in. `nextCode` moves the clock to the authenticator's next code. */
export async function enrol(server, user) {
  const { body } = await user.post("/me/two-step/start", { currentPassword: PASSWORD });
  const nextCode = () => codeAt(body.secret, server.advance(30_000));
  const confirmed = await user.post("/me/two-step/confirm", { code: nextCode() });
  expect(confirmed.status).toBe(200);
  return { ...body, ...confirmed.body, nextCode };
}

export const trailOf = async (admin, query) =>
  (await admin.get("/activity", query)).body.items.map(({ action }) => action);
