import type { Database } from "#infrastructure/database/database";
import { changeStamps, engineOf } from "#infrastructure/database/dialects";
import { prepared } from "#infrastructure/database/prepared";
import { oneAtATime } from "#infrastructure/oneAtATime";
import { Destinations } from "./destinations";
import { listedHotel, type ListedHotel } from "./listedHotel";

const DESCRIPTION = ["name", "city", "countryCode", "stars", "timezone"] as const;

const allHotels = (db: Database) =>
  db
    .selectFrom("hotels")
    .select([
      "id",
      "version",
      ...DESCRIPTION,
      changeStamps[engineOf(db)].oldestOpen.as("oldestOpen"),
    ]);

const changedHotels = prepared((db, fromStamp: number) =>
  allHotels(db)
    .where("version", ">=", fromStamp)
    .where("version", "<", changeStamps[engineOf(db)].limit)
);

/** This process's copy of the list of hotels. Each use first asks the database what has changed. */
export class HotelDirectory {
  private readonly hotels = new Map<string, ListedHotel>();
  private destinations?: Destinations;
  /** Every change with a lower stamp has been read. */
  private unreadFrom?: number;
  private nextCheck?: Promise<Destinations>;
  private readonly inTurn = oneAtATime();

  constructor(private readonly db: Database) {}

  /**
   * Reflects every change committed before the call. Callers share the next check, never the one
   * under way, which may have started before such a change.
   */
  current(): Promise<Destinations> {
    return (this.nextCheck ??= this.inTurn(async () => {
      this.nextCheck = undefined;
      await this.catchUp();
      return (this.destinations ??= new Destinations(this.hotels));
    }));
  }

  private async catchUp() {
    const rows =
      this.unreadFrom === undefined
        ? await allHotels(this.db).execute()
        : await changedHotels(this.db, this.unreadFrom);

    for (const row of rows) {
      this.unreadFrom = Math.min(row.oldestOpen, Math.max(this.unreadFrom ?? 0, row.version + 1));
      const known = this.hotels.get(row.id);
      if (known && DESCRIPTION.every((column) => known[column] === row[column])) {
        known.version = row.version;
      } else {
        this.hotels.set(row.id, listedHotel(row, known?.offers));
        this.destinations = undefined;
      }
    }
  }
}
