import { randomUUID } from "node:crypto";
import { changeIdentity } from "#core/accounts/identities";
import { replaceRecoveryCodes } from "#core/accounts/signIn/twoStepCodes";
import { hashPassword } from "#infrastructure/passwords";
import { codeAt, invite, NEW_PASSWORD, PASSWORD } from "../../accounts/support";
import { addUser } from "../../support/people";

const SECRET = "JBSWY3DPEHPK3PXP";
const passwordHash = await hashPassword(PASSWORD);

const freshAddress = () => `${randomUUID()}@x.test`;

const onUser = (body) => async (world) => ({
  params: await addUser(world.server, world.company.id, { fullName: "Tess Target" }),
  body,
});

const onInvite = async ({ admin }) => ({ params: await invite(admin, freshAddress()) });

/** Gives the caller these credentials, and no others. */
const holding = (credentials, body) => async (world) => {
  const { server, caller } = world;
  const none = { passwordHash: null, totpSecret: null };
  await changeIdentity(server.db, caller.identitySubject, { ...none, ...credentials });
  return { body: await body(world) };
};

const withRecoveryCode = holding({ totpSecret: SECRET }, async ({ server, caller }) => ({
  code: (await replaceRecoveryCodes(server.db, caller.identitySubject))[0],
}));

export const rows = {
  "POST /auth/login": ["open"],
  "POST /auth/refresh": ["open"],
  "POST /auth/invites/preview": ["open"],
  "POST /auth/invites/accept": ["open"],
  "POST /auth/password/forgot": ["open"],
  "POST /auth/password/preview": ["open"],
  "POST /auth/password/reset": ["open"],
  "GET /auth/sso": ["open"],
  "POST /auth/sso": ["open"],
  "POST /auth/sso/code": ["open"],
  "GET /auth/sso/callback": ["open"],
  "POST /auth/sso/exchange": ["open"],
  "POST /auth/heartbeat": ["member"],
  // Moving the clock gives every caller a new sign-in.
  "POST /auth/logout": ["member", ({ server }) => void server.advance(1)],

  "GET /me": ["member", ({ server }) => void server.advance(1)],
  "PATCH /me": ["member", () => ({ body: { phone: "+33 1 23 45 67 89" } })],
  "GET /me/security": ["member"],
  "POST /me/password": [
    "member",
    holding({ passwordHash }, () => ({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD })),
  ],
  "DELETE /me/devices/:id": [
    "personalRecord",
    async ({ server, owner }) => {
      const [{ id }] = (await owner.get("/me/security")).body.devices;
      server.advance(1);
      return { params: { id } };
    },
  ],
  "POST /me/two-step/start": ["member", holding({}, () => ({}))],
  "POST /me/two-step/confirm": [
    "member",
    holding({ totpPendingSecret: SECRET }, ({ server }) => ({
      code: codeAt(SECRET, server.platform.clock()),
    })),
  ],
  "POST /me/two-step/recovery-codes": ["member", withRecoveryCode],
  "POST /me/two-step/stop": ["member", withRecoveryCode],

  "GET /company": ["member"],
  "PATCH /company": ["admin", () => ({ body: { version: 1, taxId: "FR 123" } })],
  "GET /company/security": ["member"],
  "PATCH /company/security": ["admin", () => ({ body: { requireTwoStep: false } })],
  "GET /activity": ["admin"],

  "GET /users": ["member"],
  "POST /users": ["admin", () => ({ body: { email: freshAddress(), role: "agent" } })],
  "GET /users/:id": ["companyRecord", onUser()],
  "PATCH /users/:id": ["adminRecord", onUser({ version: 1, role: "admin" })],
  "GET /users/:id/work": ["adminRecord", onUser()],
  "POST /users/:id/invite": ["adminRecord", onInvite],
  "DELETE /users/:id/invite": ["adminRecord", onInvite],
  "POST /users/:id/password-reset": ["adminRecord", onUser()],
  "DELETE /users/:id/two-step": ["adminRecord", onUser()],
};
