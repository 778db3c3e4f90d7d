import { format, parseISO } from "date-fns";
import { addHotel, book, inDays, offersAt, sampleStay } from "./support/supply";
import { expect, expectAccessible, signIn, test } from "./support/test";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();
const reservationsOf = async ({ api }) => (await api.get("/reservations")).items;
const DETAIL_URL = /\/reservations\/[\da-f-]{36}$/;

async function formPath(hotel, agent, from = "Alpha Beds", stay = sampleStay()) {
  const found = await offersAt(hotel, agent, stay);
  const { id } = found.offers.find(({ supplier }) => supplier === from);
  return `/search/hotels/${found.hotel.id}/offers/${id}?${new URLSearchParams(stay)}`;
}

test("a new company has no reservations, then searches, compares and confirms one", async ({
  page,
  agent,
  hotel,
}) => {
  await signIn(page, agent, "/reservations");
  await expect(shown(page, "No reservations yet")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Find a hotel").click();
  await page.getByLabel("Destination", { exact: true }).fill("paris");
  await page.keyboard.press("Enter");
  await page.getByText("2 suppliers").first().waitFor();
  await shown(page, hotel.name).click();
  await page.getByRole("button", { name: /^Select Alpha Beds/ }).click();
  await page.reload();
  await field(page, "Lead guest").fill("Greta Guest");
  await expectAccessible(page);
  await button(page, "Confirm").dblclick();

  await expect(page).toHaveURL(DETAIL_URL);
  const [reservation, ...others] = await reservationsOf(agent);
  expect(others).toEqual([]);
  await expect(shown(page, reservation.number)).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await expect(page).not.toHaveURL(DETAIL_URL);
  await expect(field(page, "Lead guest")).toBeHidden();
});

test("a raised rate shows Price changed, and books only once accepted", async ({
  page,
  agent,
  server,
}) => {
  const hotel = await addHotel(server);
  await signIn(page, agent, await formPath(hotel, agent));
  await field(page, "Lead guest").fill("Greta Guest");
  await hotel.setRates([{ supplier: "Alpha Beds", nightly_rate: "130.00" }]);
  await button(page, "Confirm").click();

  await expect(page.getByRole("dialog", { name: "Price changed" })).toContainText(
    /EUR 360\.00.*EUR 30\.00 more.*EUR 390\.00/
  );
  await expectAccessible(page);
  expect(await reservationsOf(agent)).toEqual([]);

  await button(page, "Accept new price").click();
  await expect(page).toHaveURL(DETAIL_URL);
  expect(await reservationsOf(agent)).toMatchObject([{ totalPrice: "390.00" }]);
});

test("Enter goes from name to name, and confirms only an offer that cancels free @once", async ({
  page,
  agent,
  hotel,
}) => {
  async function nameTwoGuests(supplier) {
    await page.goto(await formPath(hotel, agent, supplier, { ...sampleStay(), rooms: 2 }));
    await field(page, "Lead guest, room 1").click();
    await page.keyboard.type("Greta Guest\nHugo Guest\n");
  }
  const prompts = [];
  page.on("dialog", (prompt) => prompt.accept().then(() => prompts.push(prompt.type())));
  await signIn(page, agent, "/api/health");

  await nameTwoGuests("Beta Rooms");
  await expect(button(page, "Confirm")).toBeFocused();

  await nameTwoGuests("Alpha Beds");
  await expect(shown(page, "Hugo Guest")).toBeVisible();
  expect(prompts, "leaving the page with names typed asks first").toEqual(["beforeunload"]);
  expect(await reservationsOf(agent)).toMatchObject([{ supplier: "Alpha Beds", rooms: 2 }]);

  await page.keyboard.press("a");
  await expect(field(page, "Lead guest, room 2")).toHaveValue("Hugo Guest");
});

test("retrying after a lost reply books once @once", async ({ page, agent, hotel }) => {
  await signIn(page, agent, await formPath(hotel, agent));
  await field(page, "Lead guest").fill("Greta Guest");
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route("**/api/reservations", loseReply, { times: 1 });
  await button(page, "Confirm").click();
  await button(page, "Retry").click();

  await expect(page).toHaveURL(DETAIL_URL);
  expect(await reservationsOf(agent)).toHaveLength(1);
});

test("cancelling names its cost, is recorded, and returns the room", async ({
  page,
  agent,
  server,
}) => {
  const rates = [{ supplier: "Alpha Beds", nightly_rate: "206.45", refundable: false }];
  const hotel = await addHotel(server, { rates });
  const stay = { ...sampleStay(), checkOut: inDays(31) };
  const roomsLeft = async () => (await offersAt(hotel, agent, stay)).offers[0].roomsLeft;
  const { id } = await book(hotel, agent, stay);
  expect(await roomsLeft()).toBe(4);

  await signIn(page, agent, `/reservations/${id}`);
  await button(page, "Cancel").click();
  await expect(page.getByRole("dialog")).toContainText("Cancelling costs EUR 206.45");
  await expect(button(page, "Cancel reservation")).toBeDisabled();
  await page.getByRole("checkbox", { name: /I accept the charge/ }).click();
  await expectAccessible(page);
  await button(page, "Cancel reservation").click();

  await expect(shown(page, "Cancelled with a charge of EUR 206.45")).toBeVisible();
  const { history } = await agent.api.get(`/reservations/${id}`);
  expect(history.at(-1)).toMatchObject({ toStatus: "cancelled", byUser: agent.id });
  expect(await roomsLeft()).toBe(5);
});

test("the second of two amendments reads Changed by a colleague", async ({
  page,
  otherPage,
  agent,
  company,
  hotel,
}) => {
  const { id } = await book(hotel, agent);
  await signIn(page, agent, `/reservations/${id}`);
  await signIn(otherPage, company.admin, `/reservations/${id}`);
  await button(otherPage, "Amend").click();
  await field(otherPage, "Notes").fill("Cot needed");
  await button(page, "Amend").click();
  await field(page, "Notes").fill("Late arrival");

  await button(otherPage, "Save").click();
  await expect(shown(otherPage, "Amended: notes")).toBeVisible();
  await button(page, "Save").click();

  await expect(shown(page, "Changed by a colleague")).toBeVisible();
  await expect(field(page, "Notes")).toHaveValue("Cot needed");
  await expect(shown(page, "Notes: Late arrival")).toBeVisible();
  await expectAccessible(page);
});

test("an own reservation is listed for an admin and not for a colleague", async ({
  page,
  otherPage,
  agent,
  company,
  hotel,
}) => {
  await book(hotel, agent, { visibility: "own" });
  await signIn(otherPage, await company.addUser("Ben Colleague"), "/reservations");
  await expect(shown(otherPage, "No reservations yet")).toBeVisible();

  await signIn(page, company.admin, "/reservations");
  await expect(shown(page, "Greta Guest")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "Mine" }).click();
  await expect(page).toHaveURL(/scope=mine/);
  await page.reload();
  await button(page, "Clear filters").click();
  await expect(shown(page, "Greta Guest")).toBeVisible();
});

test("a hold is confirmed at a re-checked price, then rebooked @once", async ({
  page,
  agent,
  server,
}) => {
  const hotel = await addHotel(server);
  await signIn(page, agent, await formPath(hotel, agent));
  await field(page, "Lead guest").fill("Greta Guest");
  await button(page, "Hold").click();
  await expect(page.getByText(/^Held for another/)).toBeVisible();

  await hotel.setRates([{ supplier: "Alpha Beds", nightly_rate: "110.00" }]);
  await button(page, "Confirm").click();
  await expect(page.getByRole("dialog")).toContainText("EUR 30.00 less");
  await button(page, "Accept new price").click();
  await expect(shown(page, "Confirmed: new net total")).toBeVisible();
  const [first] = await reservationsOf(agent);

  await page.goto(`/reservations/${first.id}/rebook?checkIn=${inDays(31)}&checkOut=${inDays(35)}`);
  await page.getByRole("button", { name: /^Select Alpha Beds/ }).click();
  await expect(page.getByRole("dialog")).toContainText(/Extra cost\s*EUR 110\.00/);
  await expectAccessible(page);
  await button(page, "Confirm rebooking").click();

  await expect(shown(page, `Replaces ${first.number}`)).toBeVisible();
  expect(await reservationsOf(agent)).toMatchObject([
    { status: "confirmed", checkIn: inDays(31), totalPrice: "440.00", leadGuest: "Greta Guest" },
    { status: "cancelled", id: first.id },
  ]);
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("the stay keeps its dates @once", async ({ page, agent, hotel }) => {
      const { checkIn, checkOut } = sampleStay();
      async function expectDates() {
        for (const date of [checkIn, checkOut]) {
          await expect(shown(page, format(parseISO(date), "EEE d MMM yyyy"))).toBeVisible();
        }
      }
      await signIn(page, agent, await formPath(hotel, agent));
      await expectDates();
      await field(page, "Lead guest").fill("Greta Guest");
      await button(page, "Confirm").click();
      await expect(page).toHaveURL(DETAIL_URL);
      await expectDates();
      expect(await reservationsOf(agent)).toMatchObject([{ checkIn, checkOut }]);
    });
  });
}
