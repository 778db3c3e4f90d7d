import { HOUR, MINUTE } from "@staydesk/domain/common/dates";
import { expect, test } from "vitest";
import { staydesk } from "../support/command";
import { addCompany } from "../support/people";
import { startServer } from "../support/server";
import { startMailServer } from "./mailServer";
import { accept, changeUser, invite, logIn, NEW_PASSWORD, reset } from "./support";

async function startWithMail() {
  const mailbox = await startMailServer();
  const server = await startServer({ env: { SMTP_URL: mailbox.url } });
  const company = await addCompany(server, { legalName: "Fjord & Co" });
  return { ...company, server, mailbox, messages: mailbox.messages };
}

test("an invite is mailed once, however many servers look, and never shown", async () => {
  const { server, admin, messages } = await startWithMail();
  expect(await invite(admin)).not.toHaveProperty("inviteUrl");
  await Promise.all([server.runJobs(), server.runJobs()]);
  server.advance(60 * MINUTE);
  await server.runJobs();

  expect(messages).toMatchObject([{ to: ["ana@x.test"] }]);
  expect(messages[0].body).toContain("Subject: Join Fjord & Co on Staydesk");
  expect((await accept(server, messages[0].link)).status).toBe(200);
});

test("mail that fails is tried again, and the admin can see that it is late", async () => {
  const { server, admin, mailbox, messages } = await startWithMail();
  mailbox.refusing = true;
  const { id } = await invite(admin);
  await server.runJobs();
  server.advance(MINUTE);
  await server.runJobs();
  expect((await admin.get(`/users/${id}`)).body.mailDelayed).toBe(true);

  mailbox.refusing = false;
  server.advance(2 * MINUTE - 1);
  await server.runJobs();
  expect(messages).toEqual([]);
  server.advance(1);
  await server.runJobs();
  expect((await admin.get(`/users/${id}`)).body.mailDelayed).toBe(false);
  expect((await accept(server, messages[0].link)).status).toBe(200);
});

test("an invite that is revoked in time is not mailed", async () => {
  const { server, admin, messages } = await startWithMail();
  await admin.delete(`/users/${(await invite(admin)).id}/invite`);
  await server.runJobs();
  expect(messages).toEqual([]);
});

test("resending voids the mailed link at once, and twice in a row makes one mail", async () => {
  const { server, admin, messages } = await startWithMail();
  const { id } = await invite(admin);
  await server.runJobs();
  await admin.post(`/users/${id}/invite`);
  await admin.post(`/users/${id}/invite`);
  expect((await accept(server, messages[0].link)).status).toBe(409);
  await server.runJobs();
  expect(messages).toHaveLength(2);
});

test("a link that has expired by the time that mail works is not sent", async () => {
  const { server, admin, agent, messages } = await startWithMail();
  await admin.post(`/users/${agent.id}/password-reset`);
  server.advance(HOUR);
  await server.runJobs();
  expect(messages).toEqual([]);
});

test("a forgotten password gets one reply for everybody, and a mail only for an active user", async () => {
  const { server, admin, agent, colleague, messages } = await startWithMail();
  await changeUser(admin, colleague, { status: "deactivated" });
  for (const email of [agent.email, colleague.email, "nobody@x.test"]) {
    const { body } = await server.nobody.post("/auth/password/forgot", { email });
    expect(body).toEqual({ byMail: true });
  }
  await server.runJobs();
  expect(messages).toMatchObject([{ to: [agent.email] }]);
  await reset(server, messages[0].link);
  expect((await logIn(server, agent.email, { password: NEW_PASSWORD })).status).toBe(200);
});

test("an admin's reset goes to the colleague, not to the admin", async () => {
  const { server, admin, agent, messages } = await startWithMail();
  expect((await admin.post(`/users/${agent.id}/password-reset`)).body).toEqual({});
  await server.runJobs();
  expect(messages).toMatchObject([{ to: [agent.email] }]);
});

test("the operator's link is printed as well as mailed, also when the mail fails", async () => {
  const { server, admin, mailbox, messages } = await startWithMail();
  const mailed = await staydesk(server, "user", "reset-password", admin.email);
  expect(mailed.stdout.trim()).toBe(messages[0].link);

  mailbox.refusing = true;
  const { code, stdout, stderr } = await staydesk(server, "user", "reset-password", admin.email);
  expect({ code, stderr }).toEqual({ code: 0, stderr: expect.stringContaining("pass it on") });
  expect((await reset(server, stdout.trim())).status).toBe(204);
});

test("the operator's link is not replaced by a mail that was still waiting", async () => {
  const { server, admin } = await startWithMail();
  await server.nobody.post("/auth/password/forgot", { email: admin.email });
  const { stdout } = await staydesk(server, "user", "reset-password", admin.email);
  await server.runJobs();
  expect((await reset(server, stdout.trim())).status).toBe(204);
});
