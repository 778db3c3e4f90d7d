import { HOUR, plusDays, toDayNumber } from "@staydesk/domain/common/dates";
import { unitsOf } from "@staydesk/domain/common/money";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { expect, test } from "vitest";
import { bookingOf, startAgency } from "../support/bookings";
import { addHotel, addOffer, setRates } from "../support/catalog";
import { csvRows } from "./support";

const STEPS = 150;
const FIRST_NIGHT = "2027-03-04";
const NIGHTS = 14;

/** What agents, suppliers and the clock do, at random. Each gives the server's reply, if any. */
function actionsOn({ server, users, offers, rows }, int) {
  const pick = (items) => items[int(0, items.length - 1)];

  function dates() {
    const checkIn = plusDays(FIRST_NIGHT, int(0, NIGHTS - 4));
    return { checkIn, checkOut: plusDays(checkIn, int(1, 4)) };
  }

  /** Asks at a wrong price, and accepts the one in the refusal, as an agent would. */
  async function postAtTruePrice(user, path, body) {
    const first = await user.post(path, { ...body, expectedTotal: "1" });
    if (first.body.code !== "price_changed") return first;
    return user.post(path, { ...body, expectedTotal: first.body.total });
  }

  const book = (hold) => () => {
    const booking = bookingOf(pick(offers), { ...dates(), rooms: int(1, 2), hold });
    return postAtTruePrice(pick(users), "/reservations", booking);
  };

  /** Mostly a reservation in the status that suits the change, and now and then any other. */
  const change = (suits, send) => async () => {
    const all = await rows();
    const row = pick(int(0, 4) > 0 ? all.filter(suits).concat(all.slice(-1)) : all.concat(all));
    return send(pick(users), `/reservations/${row.id}`, { version: row.version });
  };
  const isLive = ({ dueAt }) => dueAt !== null;

  return {
    book: book(false),
    hold: book(true),
    confirm: change(
      ({ status }) => status === "pending",
      (user, path, body) => postAtTruePrice(user, `${path}/confirm`, body)
    ),
    amend: change(isLive, (user, path, body) =>
      user.patch(path, { ...body, notes: `Note ${int(1, 999)}` })
    ),
    cancel: change(isLive, (user, path, body) =>
      user.post(`${path}/cancel`, { ...body, acceptCharge: int(0, 3) > 0 })
    ),
    rebook: change(isLive, (user, path, body) => {
      const next = { ...dates(), offerId: pick(offers).id, acceptCharge: int(0, 3) > 0 };
      return postAtTruePrice(user, `${path}/rebook`, { ...body, ...next });
    }),
    async loadRates() {
      const rates = Array.from({ length: NIGHTS }, () => String(int(80, 140)));
      const terms = { allotment: int(1, 6), freeCancelDays: int(0, 3) };
      await setRates(server, pick(offers), { from: FIRST_NIGHT, rates, ...terms });
    },
    async wait() {
      server.advance(int(1, 20) * HOUR);
      await server.runJobs();
    },
  };
}

async function expectStockToAddUp({ server, offers }, rows) {
  const nights = await server.db.selectFrom("nightlyRates").selectAll().execute();
  const roomsTaken = ({ offerKey, night }) =>
    rows
      .filter((row) => row.offerId === offers.find(({ key }) => key === offerKey).id)
      .filter((row) => toDayNumber(row.checkIn) <= night && night < toDayNumber(row.checkOut))
      .reduce((sum, row) => sum + (row.status === "cancelled" ? 0 : row.rooms), 0);
  expect(nights.map(({ sold }) => sold)).toEqual(nights.map(roomsTaken));
}

const COLUMNS = {
  net: "Net",
  selling: "Selling price",
  margin: "Margin",
  charges: "Cancellation charge",
};

async function expectStatementToAddUp({ admin }, rows) {
  const { currencies } = (await admin.get("/statements/2027-03")).body;
  const lines = csvRows(await admin.get("/statements/2027-03/export"));
  for (const currency of ["EUR", "JPY"]) {
    const sum = (items, key) => items.reduce((all, it) => all + unitsOf(it[key], currency), 0);
    const stored = (column, counts) =>
      rows
        .filter((row) => row.currency === currency && counts(row.status))
        .reduce((all, row) => all + row[column], 0);
    const isStay = (status) => status !== "pending" && status !== "cancelled";
    const [net, selling] = [stored("totalPrice", isStay), stored("sellingPrice", isStay)];
    const charges = stored("cancellationCharge", (status) => status === "cancelled");

    const totals = currencies.filter((total) => total.currency === currency);
    const inFile = lines.filter((line) => line.Currency === currency);
    for (const [figure, units] of Object.entries({
      net,
      selling,
      margin: selling - net,
      charges,
    })) {
      expect([
        sum(totals, figure),
        sum(totals[0]?.byAgent ?? [], figure),
        sum(totals[0]?.bySupplier ?? [], figure),
        sum(inFile, COLUMNS[figure]),
      ]).toEqual([units, units, units, units]);
    }
  }
}

test.each([1, 2])("stock and statement add up after every step, from seed %i", async (seed) => {
  const nights = { from: FIRST_NIGHT, rates: Array(NIGHTS).fill("100"), allotment: 4 };
  const agency = await startAgency({ offer: nights, company: { defaultMarkup: 1250 } });
  const { server, hotel, offer, admin, agent, colleague } = agency;
  const tokyo = await addHotel(server, { timezone: "Asia/Tokyo" });
  const world = {
    server,
    admin,
    users: [admin, agent, colleague],
    offers: [
      offer,
      await addOffer(server, hotel, { ...nights, supplier: "Beta", refundable: false }),
      await addOffer(server, tokyo, { ...nights, currency: "JPY" }),
    ],
    rows: () => server.db.selectFrom("reservations").selectAll().orderBy("id").execute(),
  };
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const int = (min, max) => uniformInt(generator, min, max);
  const actions = actionsOn(world, int);
  const names = Object.keys(actions);
  const succeeded = new Set();

  for (let step = 0; step < STEPS; step++) {
    const name = step === 0 ? "book" : names[int(0, names.length - 1)];
    const before = await world.rows();
    const { status = 200 } = (await actions[name]()) ?? {};
    const after = await world.rows();

    expect([200, 201, 400, 409], `${name} at step ${step}`).toContain(status);
    if (status < 400) succeeded.add(name);
    else expect(after, `a refused ${name} at step ${step}`).toEqual(before);
    await expectStockToAddUp(world, after);
    await expectStatementToAddUp(world, after);
  }
  expect(succeeded).toEqual(new Set(names));
});
