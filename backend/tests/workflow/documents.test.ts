import { describe, expect, test } from "vitest";
import { leadGuests, reserve, startAgency } from "../support/bookings";
import { addHotel, addOffer, setRates } from "../support/catalog";
import { cancel, pdfText, startQuoting } from "./support";

const voucherOf = (user, { id }) => user.get(`/reservations/${id}/voucher`);

describe("a quote", () => {
  test("shows selling prices, terms and when it was priced, and no net price or supplier", async () => {
    const { server, agent, offer, request, add } = await startQuoting();
    const tokyo = await addHotel(server, { name: "Sakura Inn", timezone: "Asia/Tokyo" });
    const yen = { currency: "JPY", rates: ["10000", "10000"], refundable: false };
    await add(offer);
    await add(await addOffer(server, tokyo, yen));
    await add(await addOffer(server, tokyo, { currency: "KWD", rates: ["42.755", "42.755"] }));

    const text = await pdfText(await agent.get(`/requests/${request.id}/quote`));
    for (const shown of [
      "Test Travel",
      "Acme Tools",
      "Priced on Mon 1 Mar 2027, 10:00 UTC",
      "EUR 220.00",
      "JPY 22,000",
      "KWD 94.061",
      "Free until Wed 10 Mar 2027",
      "Non-refundable",
    ]) {
      expect(text).toContain(shown);
    }
    expect(text).not.toMatch(/200\.00|100\.00|20,?000|10,?000|85\.51|42\.755|Alpha|\bnet\b|%/i);
  });

  test("promises no free cancellation once its last day is over", async () => {
    const { agent, offer, request, add } = await startQuoting({ offer: { freeCancelDays: 10 } });
    await add(offer);
    expect(await pdfText(await agent.get(`/requests/${request.id}/quote`))).toContain(
      "Non-refundable"
    );
  });

  test("leaves out what has gone, and is refused when nothing is left", async () => {
    const { server, agent, offer, request, add } = await startQuoting();
    const other = await addOffer(server, await addHotel(server, { name: "Sold Out Inn" }));
    await add(offer);
    await add(other);
    const path = `/requests/${request.id}/quote`;

    await setRates(server, other, { allotment: 0 });
    expect(await pdfText(await agent.get(path))).not.toContain("Sold Out Inn");
    await setRates(server, offer, { allotment: 0 });
    expect((await agent.get(path)).body.code).toBe("nothing_to_quote");
  });
});

describe("a voucher", () => {
  test("names the stay, its guests and the agency, and no price or notes", async () => {
    const { agent, offer } = await startAgency();
    const stay = await reserve(agent, offer, { notes: "Haggles", sellingPrice: "237.00" });
    const reply = await voucherOf(agent, stay);
    const text = await pdfText(reply);

    expect(reply.headers["content-disposition"]).toContain(`voucher-${stay.number}.pdf`);
    for (const shown of [
      stay.number,
      "Hôtel du Test",
      "Paris, France",
      "Wed 10 Mar 2027",
      "Fri 12 Mar 2027",
      "1 room, 2 adults",
      "Breakfast",
      "Gwen Guest",
      "Test Travel",
    ]) {
      expect(text).toContain(shown);
    }
    expect(text).not.toMatch(/200\.00|237\.00|EUR|Haggles|Alpha/);
  });

  test("gives the owner as the contact, or whoever prints it once the owner has left", async () => {
    const { admin, agent, offer } = await startAgency();
    const stay = await reserve(agent, offer);
    expect(await pdfText(await voucherOf(admin, stay))).toContain("Alex Agent");
    await admin.patch(`/users/${agent.id}`, { version: 1, status: "deactivated" });
    expect(await pdfText(await voucherOf(admin, stay))).toContain("Ada Admin");
  });

  test("prints Latin, Greek and Cyrillic names, and transliterates the rest", async () => {
    const { agent, offer } = await startAgency({ offer: { allotment: 9 } });
    const names = ["Łucja Nguyễn", "Σοφία Παππά", "Юлия Щукина", "王伟", "محمد"];
    const guests = names.map((fullName, roomIndex) => ({ fullName, roomIndex, isLead: true }));
    const stay = await reserve(agent, offer, { rooms: 5, guests, expectedTotal: "1000.00" });
    const text = await pdfText(await voucherOf(agent, stay));
    for (const name of [...names.slice(0, 3), "WangWei", "mhmd"]) expect(text).toContain(name);
  });

  test("runs to further pages for nine rooms of long names", async () => {
    const { agent, offer } = await startAgency({ offer: { allotment: 9 } });
    const guests = leadGuests(9, "Wolfeschlegel ".repeat(8)).flatMap((lead) => [
      lead,
      { ...lead, isLead: false },
    ]);
    const stay = await reserve(agent, offer, { rooms: 9, guests, expectedTotal: "1800.00" });
    expect(await pdfText(await voucherOf(agent, stay))).toMatch(
      /Room 9 Wolfeschlegel.*Page 2 of 2/
    );
  });

  test.each(["voucher", "calendar"])("no %s for a hold or a cancelled stay", async (file) => {
    const { agent, offer } = await startAgency();
    const held = await reserve(agent, offer, { hold: true });
    const cancelled = (await cancel(agent, await reserve(agent, offer))).body;
    for (const { id } of [held, cancelled]) {
      expect((await agent.get(`/reservations/${id}/${file}`)).body.code).toBe("invalid_state");
    }
  });
});

test("a calendar file holds whole days, and names stay text", async () => {
  const { server, agent } = await startAgency();
  const hotel = await addHotel(server, { name: "Inn; Out, About", timezone: "Pacific/Auckland" });
  const { id, number } = await reserve(agent, await addOffer(server, hotel), { notes: "Haggles" });
  const { body, headers } = await agent.get(`/reservations/${id}/calendar`);
  const calendar = body.toString().replace(/\r\n[ \t]/g, "");

  expect(headers["content-type"]).toContain("text/calendar");
  expect(calendar).toContain("DTSTART;VALUE=DATE:20270310\r\nDTEND;VALUE=DATE:20270312");
  expect(calendar).toContain("SUMMARY:Inn\\; Out\\, About: Gwen Guest");
  expect(calendar).toContain(number);
  expect(calendar).not.toMatch(/200\.00|Haggles/);
});
