import { HOUR } from "@staydesk/domain/common/dates";
import { expect, test } from "vitest";
import { changeUser, logIn, startTeam, trailOf } from "./support";

test("the trail says who did what to whom, with sign-ins and failures, newest first", async () => {
  const { server, admin, ana } = await startTeam();
  await logIn(server, ana.email, { password: "a guess" });
  await logIn(server, "nobody@x.test");
  await changeUser(admin, ana, { role: "admin" });

  expect((await admin.get("/activity")).body.items).toMatchObject([
    {
      description: "Changed a role",
      actorName: "Ada Admin",
      subjectName: "Ana Agent",
      detail: "As an admin",
      address: "127.0.0.1",
    },
    { action: "access.failed", actorId: ana.id, detail: "Wrong password" },
    { action: "access.signed_in", actorId: ana.id, detail: "Invite" },
    { action: "user.joined", actorId: ana.id },
    { action: "user.invited", actorId: admin.id, subjectId: ana.id },
  ]);
});

test("it says only what a change of a user really changed", async () => {
  const { server, admin, agent, ana } = await startTeam();
  const since = server.advance(HOUR);
  await changeUser(admin, ana, { role: "agent", status: "active" });
  await changeUser(admin, ana, { role: "admin", status: "active" });
  await changeUser(admin, ana, { status: "deactivated" });
  await changeUser(admin, ana, { status: "deactivated", handOverTo: agent.id });
  expect(await trailOf(admin, { since })).toEqual([
    "user.work_handed_over",
    "user.deactivated",
    "user.role_changed",
  ]);
});

test("it filters by person, kind, action and time, and pages", async () => {
  const { server, admin, ana } = await startTeam();
  const later = server.advance(HOUR);
  await logIn(server, ana.email, { password: "a guess" });

  expect(await trailOf(admin, { actorId: admin.id })).toEqual(["user.invited"]);
  expect(await trailOf(admin, { kind: "user" })).toEqual(["user.joined", "user.invited"]);
  expect(await trailOf(admin, { kind: "access.failed" })).toEqual(["access.failed"]);
  expect(await trailOf(admin, { since: later })).toEqual(["access.failed"]);
  const { nextCursor } = (await admin.get("/activity", { before: later, limit: 2 })).body;
  expect(await trailOf(admin, { before: later, cursor: nextCursor })).toEqual(["user.invited"]);
  expect((await admin.get("/activity", { kind: "gossip" })).body.fields).toHaveProperty("kind");
});
