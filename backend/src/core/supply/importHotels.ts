import { newId } from "#infrastructure/ids";
import type { Grid } from "#infrastructure/spreadsheets";
import { lockHotel } from "../catalog/hotels";
import type { Platform } from "../platform";
import { hotelColumns, readHotelSheet, type HotelFacts } from "./hotelSheet";
import { newReport, pacedTransactions, type LoadOptions, type LoadReport } from "./loading";
import { findHeader } from "./sheets/header";

const NEW_HOTELS_PER_COMMIT = 100;

const differs = (facts: HotelFacts, stored: HotelFacts) =>
  (Object.keys(facts) as (keyof HotelFacts)[]).some((fact) => facts[fact] !== stored[fact]);

/** Adds the sheet's new hotels and updates those whose code is known. It removes none. */
export async function importHotels(
  { db }: Pick<Platform, "db">,
  grids: Grid[],
  options: LoadOptions = {}
): Promise<LoadReport> {
  const header = await findHeader(grids, hotelColumns, options.sheet);
  const rows = await db.selectFrom("hotels").selectAll().execute();
  const stored = new Map(rows.map((row) => [row.code, row]));
  const hotels = await readHotelSheet(header, stored);

  const added = hotels.filter(({ code }) => !stored.has(code));
  const changed = hotels.flatMap((facts) => {
    const before = stored.get(facts.code);
    return before && differs(facts, before) ? { id: before.id, facts } : [];
  });
  const report = {
    ...newReport(header.ignored),
    added: added.length,
    changed: changed.length,
    unchanged: hotels.length - added.length - changed.length,
  };
  if (options.dryRun) return report;

  const commit = pacedTransactions(db, options);
  for (let done = 0; done < added.length; done += NEW_HOTELS_PER_COMMIT) {
    options.onProgress?.("Adding hotels", done, added.length);
    const batch = added
      .slice(done, done + NEW_HOTELS_PER_COMMIT)
      .map((facts) => ({ ...facts, id: newId(), version: 0 }));
    await commit(async (transaction) => {
      await transaction.insertInto("hotels").values(batch).execute();
      for (const { id } of batch) await lockHotel(transaction, id);
    });
  }
  for (const [done, { id, facts }] of changed.entries()) {
    options.onProgress?.("Updating hotels", done, changed.length);
    await commit(async (transaction) => {
      await lockHotel(transaction, id);
      await transaction.updateTable("hotels").set(facts).where("id", "=", id).execute();
    });
  }
  return report;
}
