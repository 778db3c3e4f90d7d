import { format, parseISO } from "date-fns";
import { addHotel, book, inDays, sampleStay } from "./support/supply";
import { expect, expectAccessible, signIn, test } from "./support/test";

const searchButton = (page) => page.getByRole("button", { name: "Search", exact: true });

const destination = (page) => page.getByRole("combobox", { name: "Destination" });

async function pickDate(page, label, date) {
  await page.getByRole("button", { name: new RegExp(`^${label}`) }).click();
  const day = page.getByRole("button", { name: format(parseISO(date), "EEE d MMM yyyy") });
  await expect(page.getByRole("button", { pressed: true })).toBeFocused();
  if (!(await day.isVisible())) await page.getByRole("button", { name: "Next month" }).click();
  await day.click();
}

test("a search shows the lower total of two suppliers, and leads to an offer", async ({
  page,
  server,
  agent,
}) => {
  const hotel = await addHotel(server);
  const main = page.getByRole("main");
  await signIn(page, agent);

  await destination(page).fill(hotel.city);
  await expect(page.getByRole("option", { name: /France · 1 hotel/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("option", { name: /France · 1 hotel/ }).click();
  await pickDate(page, "Check-in", inDays(10));
  await pickDate(page, "Check-out", inDays(13));
  await searchButton(page).click();

  await expect(main.getByText("EUR 300.00")).toBeVisible();
  await expect(main.getByText("2 suppliers")).toBeVisible();
  await expectAccessible(page);
  await main.getByText(hotel.name).click();

  await expect(page.getByRole("table", { name: "Offers" })).toBeVisible();
  await page.reload();
  await expect(main.getByText("EUR 60.00 more")).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveText([/Beta Rooms.*300\.00/, /Alpha.*360\.00/]);
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Select Alpha Beds/ }).click();
  await expect(page).toHaveURL(/\/offers\//);
});

test("check-out before check-in is an inline error that disables Search", async ({
  page,
  agent,
}) => {
  await signIn(page, agent);
  await destination(page).fill("Nowhere");
  await page.getByRole("button", { name: /^Check-out/ }).click();
  await expect(page.getByRole("button", { pressed: true })).toBeFocused();
  await expectAccessible(page);
  for (const key of ["ArrowLeft", "ArrowLeft", "Enter"]) await page.keyboard.press(key);

  await expect(page.getByRole("alert")).toHaveText("Check-out must be after check-in");
  await expect(searchButton(page)).toBeDisabled();
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("the days that are picked are the days that are booked @once", async ({
      page,
      agent,
      hotel,
    }) => {
      const stay = { checkIn: inDays(10), checkOut: inDays(12) };
      await signIn(page, agent);
      await destination(page).fill(hotel.city);
      await pickDate(page, "Check-in", stay.checkIn);
      await pickDate(page, "Check-out", stay.checkOut);
      await searchButton(page).click();
      await page.getByRole("button", { name: hotel.name }).first().click();
      await page.getByRole("button", { name: /^Select Alpha Beds/ }).click();
      await page.getByRole("textbox", { name: "Lead guest" }).fill("Greta Guest");
      await page.getByRole("button", { name: /^Confirm/ }).click();

      await expect(page).toHaveURL(/\/reservations\//);
      expect((await agent.api.get("/reservations")).items).toMatchObject([stay]);
    });
  });
}

test("Results load page by page, and keep their place on return", async ({ page, agent }) => {
  const hotels = Array.from({ length: 80 }, (_, n) => ({
    id: `hotel-${n}`,
    name: `Hotel number ${n}`,
    city: "Paris",
    countryCode: "FR",
    stars: 3,
    lowest: [{ currency: "EUR", total: `${100 + n}.00` }],
    supplierCount: 1,
  }));
  await page.route("**/api/hotels/search?*", (route) => {
    const query = new URL(route.request().url()).searchParams;
    const first = Number(query.get("cursor"));
    const end = first + Number(query.get("limit") ?? 50);
    const nextCursor = end < hotels.length ? String(end) : null;
    return route.fulfill({ json: { items: hotels.slice(first, end), nextCursor, total: 80 } });
  });
  const query = new URLSearchParams({ destination: "Paris", ...sampleStay() });
  await signIn(page, agent, `/search/results?${query}`);

  const last = page.getByText("Hotel number 79");
  await page.getByText("Hotel number 1", { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await page.getByText(/^Hotel number/).count()).toBeLessThan(50);

  await last.click();
  await expect(page.getByRole("heading", { name: "Compare offers" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(last).toBeInViewport();
});

test("the keyboard moves between tabs, lists its shortcuts and reaches the search @once", async ({
  page,
  agent,
}) => {
  await signIn(page, agent);
  await expect(page.getByRole("heading", { name: "Search" })).toBeFocused();
  await page.keyboard.type("gc");
  await expect(page).toHaveTitle("Company · Staydesk");
  await page.keyboard.press("?");
  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.keyboard.press("/");
  await expect(destination(page)).toBeFocused();
});

test("the keyboard alone searches, compares and picks", async ({ page, server, agent }) => {
  const hotel = await addHotel(server);
  await signIn(page, agent);
  await destination(page).fill(hotel.city);
  await page.getByRole("radio", { name: "Any" }).press("ArrowRight");
  await expect(page.getByRole("radio", { name: "2+" })).toBeChecked();
  await destination(page).press("Enter");

  await expect(page.getByText("2 suppliers")).toBeVisible();
  for (const key of ["ArrowDown", "Enter"]) await page.keyboard.press(key);
  await expect(page.getByRole("table", { name: "Offers" })).toBeVisible();
  for (const key of ["ArrowDown", "ArrowDown"]) await page.keyboard.press(key);
  await expect(page.getByRole("button", { name: /^Select Alpha Beds/ })).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(/\/offers\//);
});

test.describe("in idle time", () => {
  test.use({ idleWork: true });

  test("the other tabs are drawn and filled, out of sight @once", async ({
    page,
    agent,
    hotel,
  }) => {
    await book(hotel, agent);
    await signIn(page, agent, "/search");
    const guest = page.getByText("Greta Guest");
    await expect(guest).toBeAttached();
    await expect(guest).toBeHidden();
    await expect(page).toHaveURL(/\/search$/);
    await expectAccessible(page);

    await page.getByRole("tab", { name: "Reservations" }).click();
    await expect(guest).toBeVisible();
  });
});
