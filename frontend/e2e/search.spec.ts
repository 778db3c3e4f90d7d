import { format, parseISO } from "date-fns";
import { addHotel, inDays, sampleStay } from "./support/supply";
import { expect, expectAccessible, signIn, test } from "./support/test";

const searchButton = (page) => page.getByRole("button", { name: "Search", exact: true });

async function pickDate(page, label, date) {
  await page.getByRole("button", { name: new RegExp(`^${label}`) }).click();
  const day = page.getByRole("button", { name: format(parseISO(date), "EEE d MMM yyyy") });
  await expect(page.getByRole("dialog", { name: label })).toBeVisible();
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

  await page.getByRole("combobox", { name: "Destination" }).fill(hotel.city);
  await expect(page.getByRole("option", { name: /1 hotel/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("option", { name: /1 hotel/ }).click();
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
  await page.getByRole("combobox", { name: "Destination" }).fill("Nowhere");
  await page.getByRole("button", { name: /^Check-out/ }).click();
  await expect(page.getByRole("button", { pressed: true })).toBeFocused();
  await expectAccessible(page);
  for (const key of ["ArrowLeft", "ArrowLeft", "Enter"]) await page.keyboard.press(key);

  await expect(page.getByRole("alert")).toHaveText("Check-out must be after check-in");
  await expect(searchButton(page)).toBeDisabled();
});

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
  const destination = page.getByRole("combobox", { name: "Destination" });
  await expect(destination).toBeVisible();
  await page.keyboard.type("gr");
  await expect(page).toHaveTitle("Reservations · Staydesk");
  await page.keyboard.press("?");
  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.keyboard.type("gs");
  await expect(page).toHaveTitle("Search · Staydesk");
  await page.keyboard.press("/");
  await expect(destination).toBeFocused();
});
