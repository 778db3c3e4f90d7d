import type { Advisory } from "@staydesk/domain/catalog/schemas";
import { DAY, MINUTE, plusTime, type Instant } from "@staydesk/domain/common/dates";
import type { Platform } from "../platform";
import { fetchAdvisories } from "./advisorySource";

const MAX_AGE = DAY;
const RETRY_AFTER = 5 * MINUTE;

type Stored = Advisory & { fetchedAt: Instant };

/** Country advisories: stored for every server, and held in memory so that no search waits. */
class Advisories {
  private byCountry = new Map<string, Stored>();
  private nextFetchAt: Instant = "";
  /** What an earlier run stored may come from another source, or from before a correction. */
  private hasFetched = false;
  private running: Promise<void> | undefined;

  constructor(private readonly platform: Platform) {}

  /** Undefined for a country that the source leaves out, and once the data is a day old. */
  of(countryCode: string): Advisory | undefined {
    const stored = this.byCountry.get(countryCode);
    if (!stored || !this.isFresh(stored)) return undefined;
    return { score: stored.score, message: stored.message };
  }

  /** Refetches what is due. Callers that overlap share one fetch. */
  refresh(): Promise<void> {
    return (this.running ??= this.catchUp().finally(() => (this.running = undefined)));
  }

  private isFresh = ({ fetchedAt }: Stored) => this.platform.clock() < plusTime(fetchedAt, MAX_AGE);

  private async catchUp() {
    const { clock, log, settings } = this.platform;
    const source = settings.advisorySource;
    if (!source) return;
    await this.load();
    const isCurrent = this.hasFetched && [...this.byCountry.values()].some(this.isFresh);
    if (isCurrent || clock() < this.nextFetchAt) return;

    this.nextFetchAt = plusTime(clock(), RETRY_AFTER);
    const fetched = await fetchAdvisories(source).catch((error: Error) =>
      log.warn({ reason: error.message }, "ADVISORY_SOURCE failed, so stale advisories are hidden")
    );
    if (!fetched) return;
    await this.store(fetched);
    this.hasFetched = true;
    await this.load();
  }

  private async load() {
    const rows = await this.platform.db.selectFrom("advisories").selectAll().execute();
    this.byCountry = new Map(
      rows.map((row) => [row.countryCode, { ...row, score: Number(row.score) }])
    );
  }

  private store(advisories: (Advisory & { countryCode: string })[]) {
    const fetchedAt = this.platform.clock();
    const rows = advisories.map((it) => ({ ...it, score: String(it.score), fetchedAt }));
    return this.platform.db.transaction().execute(async (db) => {
      await db.deleteFrom("advisories").execute();
      if (rows.length === 0) return;
      // Another server may be storing the same list.
      await db
        .insertInto("advisories")
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
  }
}

const byPlatform = new WeakMap<Platform, Advisories>();

export function advisoriesOf(platform: Platform) {
  const advisories = byPlatform.get(platform) ?? new Advisories(platform);
  byPlatform.set(platform, advisories);
  return advisories;
}
