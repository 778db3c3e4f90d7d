import type { Hotel } from "@staydesk/domain/catalog/schemas";
import { CHECK_IN_PASSED } from "@staydesk/domain/catalog/stay";
import { dayIn, type CalendarDate, type Instant } from "@staydesk/domain/common/dates";
import { invalidField, notFound } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { changeStamps, engineOf } from "#infrastructure/database/dialects";

export async function findHotel(db: Database, id: string): Promise<Hotel> {
  const row = await db
    .selectFrom("hotels")
    .select(["id", "name", "city", "countryCode", "stars", "address", "timezone", "amenities"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  return { ...row, amenities: JSON.parse(row.amenities) };
}

/**
 * Comes before any change to a hotel, its offers or its stock, and after adding a hotel, in the
 * same transaction. It serialises those changes, and tells every server's search about them.
 */
export const lockHotel = (db: Database, id: string) =>
  db
    .updateTable("hotels")
    .set({ version: changeStamps[engineOf(db)].next })
    .where("id", "=", id)
    .returning(["id", "timezone"])
    .executeTakeFirstOrThrow();

export function requireCheckInAhead(timezone: string, checkIn: CalendarDate, now: Instant) {
  if (checkIn < dayIn(timezone, now)) throw invalidField("checkIn", CHECK_IN_PASSED);
}
