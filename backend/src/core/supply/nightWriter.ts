import type { CompiledQuery } from "kysely";
import type { Database, PlatformTables } from "#infrastructure/database/database";

type NightRow = PlatformTables["nightlyRates"];
export type NightTerms = Omit<NightRow, "offerKey" | "sold" | "updatedAt">;

const LARGEST_BATCH = 512;

const BLANK_ROW: NightRow = {
  offerKey: 0,
  night: 0,
  rate: 0,
  granted: 0,
  sold: 0,
  maxAdults: 0,
  freeCancelDays: 0,
  updatedAt: 0,
};

/** `sold` is set only on a new night: a load never puts sold rooms back on sale. */
const compileUpsert = (db: Database, rows: number) =>
  db
    .insertInto("nightlyRates")
    .values(Array.from({ length: rows }, () => BLANK_ROW))
    .onConflict((conflict) =>
      conflict.columns(["offerKey", "night"]).doUpdateSet(({ ref }) => ({
        rate: ref("excluded.rate"),
        granted: ref("excluded.granted"),
        maxAdults: ref("excluded.maxAdults"),
        freeCancelDays: ref("excluded.freeCancelDays"),
        updatedAt: ref("excluded.updatedAt"),
      }))
    )
    .compile();

/** Building a query costs more than running it, so a few are built once, in sizes that double. */
export function nightWriter() {
  const upserts = new Map<number, CompiledQuery>();

  return async (db: Database, offerKey: number, nights: NightTerms[], updatedAt: number) => {
    for (let done = 0; done < nights.length;) {
      const size = Math.min(LARGEST_BATCH, 2 ** Math.floor(Math.log2(nights.length - done)));
      const upsert = upserts.get(size) ?? compileUpsert(db, size);
      upserts.set(size, upsert);

      // In the order of BLANK_ROW.
      const parameters: number[] = [];
      for (const it of nights.slice(done, (done += size))) {
        const { night, rate, granted, maxAdults, freeCancelDays } = it;
        parameters.push(offerKey, night, rate, granted, 0, maxAdults, freeCancelDays, updatedAt);
      }
      await db.executeQuery({ ...upsert, parameters });
    }
  };
}
