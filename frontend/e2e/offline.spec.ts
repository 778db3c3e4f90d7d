import { startFaultyProxy } from "./support/faultyProxy";
import { book, offersAt, sampleStay } from "./support/supply";
import { test as base, expect, expectAccessible, signIn } from "./support/test";

const test = base.extend({
  line: async ({ server }, use) => {
    const line = await startFaultyProxy(server);
    await use(line);
    line.stop();
  },
  baseURL: ({ line }, use) => use(line.url),
});

const CONFIRM = /^POST \/api\/reservations$/;
const COMMENT = /^POST .*\/comments$/;

const button = (page, name) => page.getByRole("button", { name, exact: true });
const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
const banner = (page) => page.getByText("Offline", { exact: true });

test("offline, Search is disabled and loaded reservations stay readable", async ({
  page,
  context,
  agent,
  hotel,
}) => {
  const { number } = await book(hotel, agent);
  await signIn(page, agent, "/search");
  await page.getByLabel("Destination").fill("Paris");
  await page.getByRole("tab", { name: /^Reservations/ }).click();
  await expect(text(page, "Greta Guest")).toBeVisible();

  await context.setOffline(true);
  await page.getByRole("tab", { name: "Search" }).click();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, "Search")).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole("tab", { name: /^Reservations/ }).click();
  await expect(text(page, number)).toBeVisible();
  await expect(text(page, "Last loaded")).toBeVisible();

  await book(hotel, agent, { guests: [{ roomIndex: 0, fullName: "Hugo Guest", isLead: true }] });
  await context.setOffline(false);
  await expect(text(page, "Hugo Guest")).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test.describe("Confirm books once @once", () => {
  const booked = async ({ api }) => (await api.get("/reservations")).items;

  test.beforeEach(async ({ page, agent, hotel }) => {
    const { hotel: found, offers } = await offersAt(hotel, agent);
    const stay = new URLSearchParams(sampleStay());
    await signIn(page, agent, `/search/hotels/${found.id}/offers/${offers[0].id}?${stay}`);
    await page.getByLabel("Lead guest").fill("Greta Guest");
  });

  test("when its reply is lost and the user retries", async ({ page, line, agent }) => {
    line.dropReply(CONFIRM);
    await button(page, "Confirm").click();
    await expect(banner(page)).toBeVisible();
    line.reconnect();
    await button(page, "Confirm").click();

    await expect(page).toHaveURL(/\/reservations\/[\w-]+$/);
    expect(await booked(agent)).toHaveLength(1);
  });

  test("when its reply is lost and the app restarts", async ({ page, line, agent }) => {
    line.dropReply(CONFIRM);
    await button(page, "Confirm").click();
    await expect(banner(page)).toBeVisible();
    page.on("dialog", (leaving) => leaving.accept());
    await page.goto("about:blank");
    line.reconnect();
    await page.goto("/");

    await expect(text(page, "Your reservation went through")).toBeVisible();
    await expectAccessible(page);
    expect([(await booked(agent)).length, line.count(CONFIRM)]).toEqual([1, 1]);
  });

  test("when it is given up, retried, and then arrives after all", async ({
    page,
    line,
    agent,
  }) => {
    const delayed = line.delay(CONFIRM);
    await button(page, "Confirm").click();
    await delayed.arrival;
    await expect(text(page, "The server took too long to answer")).toBeVisible();
    await button(page, "Retry").click();
    await expect(page).toHaveURL(/\/reservations\/[\w-]+$/);

    delayed.release();
    await expect.poll(() => line.count(CONFIRM)).toBe(2);
    expect(await booked(agent)).toHaveLength(1);
  });
});

test("queued comments outlive a reload and a lost reply @once", async ({ page, line, agent }) => {
  const client = { clientName: "Acme", clientContact: "acme@sample.test" };
  const request = { ...client, subject: "A cot", description: "", priority: "normal" };
  const path = `/requests/${(await agent.api.post("/requests", request)).id}`;
  const pending = page.getByText("Will be sent when you are back online");
  await signIn(page, agent, path);
  await expect(text(page, "A cot")).toBeVisible();

  line.disconnect();
  for (const [index, body] of ["First", "Second"].entries()) {
    await page.getByRole("textbox", { name: "Comment" }).fill(body);
    await button(page, "Send").click();
    await expect(pending).toHaveCount(index + 1);
  }
  await page.reload();
  await expect(button(page, "Retry")).toBeVisible();

  line.dropReply(COMMENT);
  line.reconnect();
  await expect.poll(() => line.count(COMMENT)).toBe(1);
  await expect(banner(page)).toBeVisible();
  line.reconnect();

  await expect.poll(() => line.count(COMMENT)).toBe(3);
  const { comments } = await agent.api.get(path);
  expect(comments.map(({ body }) => body)).toEqual(["First", "Second"]);
  await expect(page.getByText(/^(First|Second)$/)).toHaveText(["First", "Second"]);
});
