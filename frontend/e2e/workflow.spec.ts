import { readFile } from "node:fs/promises";
import { addHotel } from "./support/supply";
import { expect, expectAccessible, signIn, test } from "./support/test";

const CLIENT = "Greta Lindqvist";

const button = (page, name) =>
  page.getByRole("button", { name, exact: true }).filter({ visible: true }).last();
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), "utf8") };
}

test("one thread runs from request to voucher to month end, with the client typed once", async ({
  page,
  agent,
  server,
}) => {
  const flexible = { supplier: "Alpha Beds", nightly_rate: "120.00", free_cancel_days: 0 };
  const strict = { supplier: "Beta Rooms", nightly_rate: "100.00", refundable: false };
  const hotel = await addHotel(server, { rates: [flexible, strict] });
  const reservation = async () => (await agent.api.get("/reservations")).items[0];

  await test.step("log the request", async () => {
    await signIn(page, agent, "/requests");
    await button(page, "New request").click();
    await field(page, "Client name").fill(CLIENT);
    await field(page, "Subject").fill("A room by the port");
    await button(page, "Create request").click();
  });

  await test.step("search for it, and shortlist two offers", async () => {
    await button(page, "Find hotels").click();
    await expect(shown(page, `For ${CLIENT}`)).toBeVisible();
    await page.getByLabel("Destination", { exact: true }).fill(hotel.city);
    await page.keyboard.press("Enter");
    await shown(page, "2 suppliers").click();
    await button(page, "Shortlist: Double from Alpha Beds").click();
    await expect(button(page, "Shortlist (1)")).toBeVisible();
    await button(page, "Shortlist: Double from Beta Rooms").click();
    await expectAccessible(page);
    await button(page, "Shortlist (2)").click();
  });

  await test.step("set the markup, and share the quote", async () => {
    await button(page, "Markup 0%").click();
    await field(page, "Percentage").fill("10");
    await page.keyboard.press("Enter");
    await expect(button(page, "Markup 10%")).toBeVisible();
    const quote = await download(page, "Download quote");
    expect(quote).toMatchObject({
      name: "quote-1001.pdf",
      content: expect.stringMatching(/^%PDF/),
    });

    await hotel.setRates([{ ...strict, allotment: 0 }]);
    await page.reload();
    await expect(shown(page, "No longer available")).toBeVisible();
    await expectAccessible(page);
  });

  await test.step("hold the client's choice, confirm it, and get the voucher", async () => {
    await button(page, "Hold option 1").click();
    await expect(field(page, "Lead guest")).toHaveValue(CLIENT);
    await button(page, "Hold").click();
    await expect(shown(page, /^Held for another/)).toBeVisible();
    await button(page, "Confirm").click();
    const voucher = await download(page, "Voucher");

    const { number, totalPrice, sellingPrice } = await reservation();
    expect(voucher.name).toBe(`voucher-${number}.pdf`);
    expect(Number(sellingPrice)).toBeCloseTo(totalPrice * 1.1);
  });

  await test.step("rebook when the price drops", async () => {
    await hotel.setRates([{ ...flexible, supplier: "Gamma Stays", nightly_rate: "110.00" }]);
    await page.goto("/reservations");
    await page.getByRole("checkbox", { name: /1\s*Price drops/ }).click();
    await shown(page, CLIENT).click();
    await button(page, "Rebook and save").click();
    await button(page, "Confirm rebooking").click();
    await expect(shown(page, /^Replaces /)).toBeVisible();
    await expect(shown(page, /A room by the port/)).toBeVisible();
  });

  await test.step("find it on the statement", async () => {
    const { number, checkOut, totalPrice, sellingPrice } = await reservation();
    const margin = (sellingPrice - totalPrice).toFixed(2);
    await page.goto(`/reservations/statement?month=${checkOut.slice(0, 7)}`);
    await expect(page.getByLabel(`Gamma Stays: EUR ${totalPrice}`)).toBeVisible();
    await expectAccessible(page);

    const [, ...rows] = (await download(page, "Export CSV")).content.trim().split("\r\n");
    expect(rows).toEqual([
      expect.stringMatching(
        `^${number},.*${CLIENT}.*,${totalPrice},${sellingPrice},${margin},0.00$`
      ),
    ]);
  });
});
