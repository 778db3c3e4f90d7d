import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { CLOSES_AFTER } from "@staydesk/domain/requests/rules";
import Sqlite from "better-sqlite3";
import { book } from "./support/supply";
import { expect, expectAccessible, signIn, test } from "./support/test";

const button = (page, name) => page.getByRole("button", { name }).filter({ visible: true });
const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });

async function choose(page, field, option) {
  await button(page, new RegExp(`^${field}: `))
    .last()
    .click();
  await page.getByRole("dialog").getByRole("radio", { name: option }).click();
}

async function startRequest(page, subject) {
  await button(page, "New request").click();
  await page.getByRole("textbox", { name: "Client name" }).fill("Acme Tools");
  await page.getByRole("textbox", { name: "Subject" }).fill(subject);
}

/** The server keeps the real time, so its record is aged instead. Its own job then acts on it. */
function ageResolvedRequests(server, company) {
  const resolvedAt = new Date(Date.now() - CLOSES_AFTER).toISOString();
  const db = new Sqlite(join(server.folder, "staydesk.db"));
  db.prepare(
    "update requests set resolved_at = ?, due_at = ? where company_id = ? and status = 'resolved'"
  ).run(resolvedAt, new Date().toISOString(), company.id);
  db.close();
}

test("a high-priority request is listed as open, and leads to its reservation", async ({
  page,
  agent,
  hotel,
}) => {
  const { id, number } = await book(hotel, agent);
  await signIn(page, agent, "/requests");
  await startRequest(page, "Late check-out");
  await page.getByRole("radio", { name: "High" }).click();
  await button(page, /^Linked reservation/).click();
  await page.getByRole("searchbox", { name: /booking number/ }).fill("greta");
  await button(page, number).click();
  await expectAccessible(page);
  await button(page, "Create request").click();
  await expect(text(page, `Reservation ${number} linked`)).toBeVisible();

  await button(page, "Back").click();
  const row = button(page, /Late check-out.*Open.*High/);
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await button(page, /Greta Guest/).click();
  await expect(page).toHaveURL(`/reservations/${id}`);
  await expect(button(page, /Late check-out.*#1001/).last()).toBeVisible();
});

test("two colleagues take a request from logging to closing and reopening", async ({
  page,
  otherPage,
  server,
  company,
  agent,
}) => {
  await signIn(page, company.admin, "/requests");
  await startRequest(page, "Rooms for the fair");
  await choose(page, "Assignee", "Ana Agent");
  await button(page, "Create request").click();
  await expect(text(page, "Assigned to Ana Agent")).toBeVisible();

  await signIn(otherPage, agent, "/requests?view=overdue");
  await button(otherPage, "Notices, 1 unread").click();
  await button(otherPage, /Ada Admin assigned you a request/).click();
  await expect.poll(() => agent.api.get("/notices/count")).toEqual({ unread: 0 });
  await otherPage.getByRole("textbox", { name: "Comment" }).fill("Three options sent.");
  await button(otherPage, "Send").click();
  await choose(otherPage, "Status", "Waiting on client");
  await expect(text(otherPage, "Status: Waiting on client")).toBeVisible();
  await choose(otherPage, "Status", "Resolved");
  await expect(text(otherPage, /^Closes by itself on/)).toBeVisible();
  await expectAccessible(otherPage);

  ageResolvedRequests(server, company);
  const closed = async () => (await agent.api.get("/requests?status=closed")).items;
  await expect.poll(closed, { intervals: [250] }).toHaveLength(1);
  await otherPage.reload();
  await expect(text(otherPage, "Only an admin can reopen it.")).toBeVisible();
  await expect(button(otherPage, /^(Status: Closed|Reopen)$/)).toBeHidden();

  await page.reload();
  await expect(text(page, "Three options sent.")).toBeVisible();
  await expect(text(page, /^System · /)).toBeVisible();
  await button(page, "Reopen").click();
  await expect(button(page, "Status: Open")).toBeVisible();
});

test("on a desk, the queue is worked from the keyboard @once", async ({ page, agent }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const subject of ["First in", "Second in", "Third in"]) {
    await agent.api.post("/requests", { clientName: subject, subject });
  }
  await signIn(page, agent, "/requests");
  const pane = page.getByRole("region", { name: "Request" });
  const comment = pane.getByRole("textbox", { name: "Comment" });
  async function press(key, seen) {
    await page.keyboard.press(key);
    await expect(typeof seen === "string" ? text(pane, seen).first() : seen).toBeVisible();
  }
  const heading = (name) => pane.getByRole("heading", { name });
  await expect(heading("First in")).toBeVisible();

  await test.step("take one, and keep a draft through a reload", async () => {
    await press("j", heading("Second in"));
    await press("t", "Assigned to Ana Agent");
    await page.keyboard.press("c");
    await page.keyboard.insertText("On it.");
    await page.keyboard.press("Escape");
    await press("k", heading("First in"));
    await expect(comment).toHaveValue("");
    await press("j", heading("Second in"));
    // Waits its turn behind the draft's write.
    await page.evaluate((id) => navigator.locks.request(`drafts.${id}`, () => {}), agent.id);
    await page.reload();
    await expect(comment).toHaveValue("On it.");
    await expect(button(page, /Third in/)).toBeVisible();
  });

  await test.step("comment, set the status, resolve, and go on to the next", async () => {
    await comment.press("Control+Enter");
    await expect(comment).toHaveValue("");
    await page.keyboard.press("s");
    await expect(page.getByRole("radio", { name: "Open" })).toBeFocused();
    await page.keyboard.press("ArrowDown");
    await press("Enter", "Status: In progress");
    await press("e", button(page, /Second in.*Resolved/));
    await press("j", heading("Third in"));
  });

  const [{ id }] = (await agent.api.get("/requests?status=resolved")).items;
  await expect
    .poll(() => agent.api.get(`/requests/${id}`))
    .toMatchObject({ comments: [{ body: "On it." }] });
});

test("a colleague's comment is in view when its notice is opened @once", async ({
  page,
  company,
  agent,
}) => {
  const { id } = await agent.api.post("/requests", { clientName: "Acme", subject: "A cot" });
  for (const body of ["Notes.\n".repeat(40), "The hotel agrees."]) {
    await company.admin.api.post(`/requests/${id}/comments`, { id: randomUUID(), body });
  }
  await signIn(page, agent, "/requests/notices");
  await button(page, /Ada Admin commented/)
    .first()
    .click();
  await expect(text(page, "The hotel agrees.")).toBeInViewport();
});
