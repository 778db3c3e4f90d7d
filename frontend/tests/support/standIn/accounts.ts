import { randomUUID } from "node:crypto";
import {
  getMe,
  refreshTokens,
  sendHeartbeat,
  signIn,
  signOut,
} from "@staydesk/domain/accounts/signInEndpoints";
import { changeUser, getUser, listUsers } from "@staydesk/domain/accounts/userEndpoints";
import { getHealth } from "@staydesk/domain/common/health";
import { Refusal } from "@staydesk/domain/refusal";
import { byId, pageOf, PASSWORD } from "./world";

function meOf(world, user) {
  const company = byId(world.companies, user.companyId);
  if (user.status !== "active" || company?.status !== "active") {
    throw new Refusal("access_restricted");
  }
  return { user, company, sampleData: false };
}

/** What a successful sign-in answers. */
export function signedIn(world, person) {
  const me = meOf(world, byId(world.users, person.id));
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  world.signIns.push({ userId: person.id, ...tokens });
  return { ...me, ...tokens };
}

export const expireAccessTokens = (world) =>
  world.signIns.forEach((entry) => (entry.expired = true));

export function authenticate(world, accessToken) {
  const entry = world.signIns.find((candidate) => candidate.accessToken === accessToken);
  if (!entry) throw new Refusal("access_restricted");
  if (entry.expired) throw new Refusal("token_expired");
  return meOf(world, byId(world.users, entry.userId)).user;
}

const teamOf = ({ world, user }) =>
  world.users
    .filter(({ companyId }) => companyId === user.companyId)
    .map((member) => ({
      inviteExpiresAt: null,
      lastActiveAt: null,
      twoStep: null,
      mailDelayed: false,
      ...member,
    }));

const findColleague = (context) => byId(teamOf(context), context.params.id);

function changeColleague(context) {
  const { world, params, body } = context;
  const changed = teamOf(context).map((member) =>
    member.id === params.id ? { ...member, ...body } : member
  );
  if (!changed.some(({ role, status }) => role === "admin" && status === "active")) {
    throw new Refusal("last_admin");
  }
  Object.assign(byId(world.users, params.id), body, { version: body.version + 1 });
  return findColleague(context);
}

export const accountHandlers = new Map()
  .set(getHealth, () => ({ status: "ok" }))
  .set(sendHeartbeat, () => {})
  .set(getMe, ({ world, user }) => meOf(world, user))
  .set(listUsers, (context) => pageOf(teamOf(context), context.query))
  .set(getUser, findColleague)
  .set(changeUser, changeColleague)
  .set(signIn, ({ world, body }) => {
    const user = world.users.find(({ email }) => email === body.email);
    if (!user || body.password !== PASSWORD) throw new Refusal("invalid_credentials");
    return signedIn(world, user);
  })
  .set(refreshTokens, ({ world, body }) => {
    const entry = world.signIns.find(({ refreshToken }) => refreshToken === body.refreshToken);
    if (!entry || entry.spent) throw new Refusal("token_expired");
    entry.spent = true;
    return signedIn(world, { id: entry.userId });
  })
  .set(signOut, ({ world, accessToken }) => {
    const entry = world.signIns.find((candidate) => candidate.accessToken === accessToken);
    Object.assign(entry, { expired: true, spent: true });
  });
