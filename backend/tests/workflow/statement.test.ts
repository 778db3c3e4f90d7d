import { describe, expect, test } from "vitest";
import { newId } from "#infrastructure/ids";
import { leadGuests, reserve, startAgency } from "../support/bookings";
import { addOffer } from "../support/catalog";
import { cancel, csvRows } from "./support";

async function startMonth() {
  const agency = await startAgency({ company: { defaultMarkup: 1000, defaultCurrency: "KWD" } });
  const { server, agent, colleague, hotel, offer } = agency;
  const strict = await addOffer(server, hotel, { supplier: "Beta", refundable: false });
  const dinars = await addOffer(server, hotel, { currency: "KWD", rates: ["42.755", "42.755"] });
  await reserve(agent, offer);
  await reserve(colleague, strict, { sellingPrice: "190.00", visibility: "own" });
  await reserve(colleague, dinars, { expectedTotal: "85.510" });
  await cancel(agent, await reserve(agent, strict));
  await cancel(agent, await reserve(agent, offer));
  await reserve(agent, offer, { hold: true });
  return agency;
}

const figures = (stays, net, selling, margin, charges) => ({
  stays,
  net,
  selling,
  margin,
  charges,
});

describe("the statement", () => {
  test("adds up each currency by agent and supplier, without holds or free cancellations", async () => {
    const { admin } = await startMonth();
    expect((await admin.get("/statements/2027-03")).body.currencies).toMatchObject([
      { currency: "KWD", ...figures(1, "85.510", "94.061", "8.551", "0.000") },
      {
        currency: "EUR",
        ...figures(2, "400.00", "410.00", "10.00", "200.00"),
        byAgent: [
          { name: "Alex Agent", ...figures(1, "200.00", "220.00", "20.00", "200.00") },
          { name: "Cora Colleague", ...figures(1, "200.00", "190.00", "-10.00", "0.00") },
        ],
        bySupplier: [
          { name: "Alpha", ...figures(1, "200.00", "220.00", "20.00", "0.00") },
          { name: "Beta", ...figures(1, "200.00", "190.00", "-10.00", "200.00") },
        ],
      },
    ]);
  });

  test("shows an agent only what they booked, on screen and in the file", async () => {
    const { agent } = await startMonth();
    expect((await agent.get("/statements/2027-03")).body.currencies).toMatchObject([
      { net: "200.00", byAgent: [{ name: "Alex Agent" }] },
    ]);
    expect(csvRows(await agent.get("/statements/2027-03/export"))).toMatchObject([
      {
        Country: "France",
        Agent: "Alex Agent",
        Net: "200.00",
        Margin: "20.00",
        "Cancellation charge": "0.00",
      },
      { Status: "cancelled", Net: "0.00", Margin: "0.00", "Cancellation charge": "200.00" },
    ]);
  });

  test("goes by check-out, and takes only a real month", async () => {
    const { agent, offer } = await startAgency({ offer: { from: "2027-12-29" } });
    await reserve(agent, offer, { checkIn: "2027-12-29", checkOut: "2027-12-31" });
    await reserve(agent, offer, { checkIn: "2027-12-30", checkOut: "2028-01-01" });
    for (const month of ["2027-12", "2028-01"]) {
      expect((await agent.get(`/statements/${month}`)).body.currencies).toMatchObject([
        { stays: 1 },
      ]);
    }
    expect((await agent.get("/statements/2027-13")).body.fields).toHaveProperty("month");
  });

  test("exports a loss as a number", async () => {
    const { colleague } = await startMonth();
    expect(csvRows(await colleague.get("/statements/2027-03/export"))[0].Margin).toBe("-10.00");
  });
});

describe("the list's export", () => {
  test("holds what the filters and the caller's sight allow", async () => {
    const { agent, admin } = await startMonth();
    const count = async (user, query) =>
      csvRows(await user.get("/reservations/export", query)).length;
    expect(await count(admin)).toBe(6);
    expect(await count(agent)).toBe(5);
    expect(await count(agent, { status: "cancelled" })).toBe(2);
    expect(await count(agent, { q: "nobody" })).toBe(0);
  });

  test("opens in Excel with accents intact and formulas as text", async () => {
    const { agent, offer } = await startAgency();
    const guests = leadGuests(1, '-2+3, "Zoë"');
    const { number } = await reserve(agent, offer, { clientReference: "=SUM(A1)", guests });
    const reply = await agent.get("/reservations/export");

    expect(reply.body.toString()).toMatch(/^\ufeffBooking number,.*\r\n.*\r\n$/);
    expect(csvRows(reply)).toMatchObject([
      { "Booking number": number, "Client reference": "'=SUM(A1)", "Lead guest": `'-2+3, "Zoë"` },
    ]);
  });

  test("runs past one batch without losing or repeating a row", async () => {
    const { server, agent, offer } = await startAgency();
    await reserve(agent, offer);
    const row = await server.db.selectFrom("reservations").selectAll().executeTakeFirst();
    const copies = Array.from({ length: 600 }, (_, n) => ({
      ...row,
      id: newId(),
      number: `N${n}`,
    }));
    await server.db.insertInto("reservations").values(copies).execute();

    for (const path of ["/reservations/export", "/statements/2027-03/export"]) {
      const numbers = csvRows(await agent.get(path)).map((line) => line["Booking number"]);
      expect([numbers.length, new Set(numbers).size]).toEqual([601, 601]);
    }
  });
});
