import { isDeepStrictEqual } from "node:util";
import type { Database } from "#infrastructure/database/database";
import { changeStamps, engineOf } from "#infrastructure/database/dialects";
import { Destinations, listedHotel, type ListedHotel } from "./destinations";
import { oneAtATime } from "#infrastructure/oneAtATime";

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
    for (const { oldestOpen, timezone, version, ...summary } of await this.readChanges()) {
      this.unreadFrom = Math.min(oldestOpen, Math.max(this.unreadFrom ?? 0, version + 1));

      const known = this.hotels.get(summary.id);
      if (known?.timezone === timezone && isDeepStrictEqual(known.summary, summary)) {
        known.version = version;
      } else {
        this.hotels.set(summary.id, listedHotel(summary, timezone, version));
        this.destinations = undefined;
      }
    }
  }

  private readChanges() {
    const { oldestOpen, limit } = changeStamps[engineOf(this.db)];
    const hotels = this.db
      .selectFrom("hotels")
      .select(["id", "name", "city", "countryCode", "stars", "timezone", "version"])
      .select(oldestOpen.as("oldestOpen"));
    if (this.unreadFrom === undefined) return hotels.execute();
    return hotels.where("version", ">=", this.unreadFrom).where("version", "<", limit).execute();
  }
}
