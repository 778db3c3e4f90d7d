import type { StayDates } from "@staydesk/domain/catalog/stay";
import { toDayNumber } from "@staydesk/domain/common/dates";
import type { Database } from "#infrastructure/database/database";
import { prepared } from "#infrastructure/database/prepared";

/** The rooms that one reservation takes from one offer. */
export interface TakenRooms extends StayDates {
  offerId: string;
  rooms: number;
}

const updateSold = prepared((db, offerId: string, from: number, until: number, rooms: number) =>
  db
    .updateTable("nightlyRates")
    .set((night) => ({ sold: night("sold", "+", rooms) }))
    .where("offerKey", "=", db.selectFrom("offers").select("key").where("id", "=", offerId))
    .where("night", ">=", from)
    .where("night", "<", until)
);

const addToSold = (db: Database, { offerId, checkIn, checkOut }: TakenRooms, rooms: number) =>
  updateSold(db, offerId, toDayNumber(checkIn), toDayNumber(checkOut), rooms);

/** The caller holds the hotel's lock, and has priced the stay under it. */
export const takeRooms = (db: Database, taken: TakenRooms) => addToSold(db, taken, taken.rooms);

/** The caller holds the hotel's lock. */
export const releaseRooms = (db: Database, taken: TakenRooms) => addToSold(db, taken, -taken.rooms);
