import { toDayNumber } from "@staydesk/domain/common/dates";
import { unitsOf } from "@staydesk/domain/common/money";
import { lockHotel } from "#core/catalog/hotels";
import { newId } from "#infrastructure/ids";

export async function addHotel(server, columns = {}) {
  const id = newId();
  const hotel = {
    id,
    code: id,
    name: "Hôtel du Test",
    city: "Paris",
    countryCode: "FR",
    stars: 4,
    address: "1 rue du Test",
    amenities: '["Wi-Fi"]',
    timezone: "Europe/Paris",
    version: 1,
    ...columns,
  };
  await server.db.transaction().execute(async (db) => {
    await db.insertInto("hotels").values(hotel).execute();
    await lockHotel(db, id);
  });
  return hotel;
}

/** Prices consecutive nights from `from`, one per entry of `rates`; a null entry leaves a gap. */
export async function setRates(server, offer, nights = {}) {
  const { from = "2027-03-10", rates = Array(10).fill("100"), allotment = 5 } = nights;
  const { maxAdults = 4, freeCancelDays = 0 } = nights;
  await server.db.transaction().execute(async (db) => {
    await lockHotel(db, offer.hotelId);
    for (const [index, rate] of rates.entries()) {
      if (rate === null) continue;
      const terms = {
        rate: unitsOf(rate, offer.currency),
        granted: allotment,
        maxAdults,
        freeCancelDays,
      };
      await db
        .insertInto("nightlyRates")
        .values({
          offerKey: offer.key,
          night: toDayNumber(from) + index,
          sold: 0,
          updatedAt: 0,
          ...terms,
        })
        .onConflict((conflict) => conflict.columns(["offerKey", "night"]).doUpdateSet(terms))
        .execute();
    }
  });
}

/** By default refundable, five rooms at EUR 100 a night from 10 to 19 March 2027. */
export async function addOffer(server, hotel, options = {}) {
  const { supplier = "Alpha", roomType = "Double", board = "BB", currency = "EUR" } = options;
  const refundable = Number(options.refundable ?? true);
  const offer = await server.db
    .insertInto("offers")
    .values({ id: newId(), hotelId: hotel.id, supplier, roomType, board, refundable, currency })
    .returningAll()
    .executeTakeFirstOrThrow();
  await setRates(server, offer, options);
  return offer;
}
