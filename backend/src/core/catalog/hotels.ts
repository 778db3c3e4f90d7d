import type { Hotel } from "@staydesk/domain/catalog/schemas";
import { CHECK_IN_PASSED } from "@staydesk/domain/catalog/stay";
import { dayIn, type CalendarDate, type Instant } from "@staydesk/domain/common/dates";
import { invalidField, notFound } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { changeStamps, engineOf } from "#infrastructure/database/dialects";
import { prepared } from "#infrastructure/database/prepared";

const hotelById = prepared((db, id: string) =>
  db
    .selectFrom("hotels")
    .select(["id", "name", "city", "countryCode", "stars", "address", "timezone", "amenities"])
    .where("id", "=", id)
);

export async function findHotel(db: Database, id: string): Promise<Hotel> {
  const [row] = await hotelById(db, id);
  if (!row) throw notFound();
  return { ...row, amenities: JSON.parse(row.amenities) };
}

const stampHotel = prepared((db, id: string) =>
  db
    .updateTable("hotels")
    .set({ version: changeStamps[engineOf(db)].next, checkedAt: null })
    .where("id", "=", id)
    .returning(["id", "timezone"])
);

/**
 * Comes before any change to a hotel, its offers or its stock, and after adding a hotel, in the
 * same transaction. It serialises those changes, and tells search and the price check about them.
 */
export async function lockHotel(db: Database, id: string) {
  const [hotel] = await stampHotel(db, id);
  if (!hotel) throw notFound();
  return hotel;
}

export function requireCheckInAhead(timezone: string, checkIn: CalendarDate, now: Instant) {
  if (checkIn < dayIn(timezone, now)) throw invalidField("checkIn", CHECK_IN_PASSED);
}
