import type { Search } from "@staydesk/domain/catalog/endpoints";
import { earliestToday } from "@staydesk/domain/common/dates";
import { fold } from "@staydesk/domain/common/text";
import { CompanyScope } from "#infrastructure/database/scope";
import type { SearchQueryRow } from "#infrastructure/database/tables/catalog";
import { newId } from "#infrastructure/ids";
import { oneAtATime } from "#infrastructure/oneAtATime";
import type { Context } from "../context";
import type { Platform } from "../platform";

const KEPT_PER_USER = 10;

function latestDistinct(newestFirst: SearchQueryRow[]) {
  const distinct = new Map<string, SearchQueryRow>();
  for (const row of newestFirst) {
    const { destination, countryCode, hotelId, checkIn, checkOut, rooms, adults, stars } = row;
    const where = hotelId ?? fold(destination);
    const key = [where, countryCode, checkIn, checkOut, rooms, adults, stars].join();
    if (!distinct.has(key)) distinct.set(key, row);
  }
  return [...distinct.values()].slice(0, KEPT_PER_USER);
}

const savedBy = (scope: CompanyScope, userId: string) =>
  scope
    .select("searchQueries")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("id", "desc")
    .execute();

async function merge(scope: CompanyScope, userId: string, added: SearchQueryRow[]) {
  await scope.insert("searchQueries", ...added).execute();
  const kept = latestDistinct(await savedBy(scope, userId)).map((row) => row.id);
  await scope
    .delete("searchQueries")
    .where("userId", "=", userId)
    .where("id", "not in", kept)
    .where("id", "<", kept[0]!)
    .execute();
}

/** A commit costs more than a search, so a job saves searches together, after their replies. */
class RecentSearches {
  private unsaved = new Map<string, SearchQueryRow[]>();
  private readonly inTurn = oneAtATime();

  constructor(private readonly platform: Platform) {}

  remember({ user, now }: Context, search: Search) {
    const { destination, checkIn, checkOut, rooms, adults } = search;
    const { countryCode = null, hotelId = null, stars = null } = search;
    const row = {
      id: newId(),
      companyId: user.companyId,
      userId: user.id,
      createdAt: now,
      destination,
      countryCode,
      hotelId,
      checkIn,
      checkOut,
      rooms,
      adults,
      stars,
    };
    this.unsaved.set(user.id, latestDistinct([row, ...(this.unsaved.get(user.id) ?? [])]));
  }

  async list({ scope, user, now }: Context) {
    await this.save();
    const items = latestDistinct(await savedBy(scope, user.id))
      .filter((row) => row.checkIn >= earliestToday(now))
      .map((row) => ({
        ...row,
        countryCode: row.countryCode ?? undefined,
        hotelId: row.hotelId ?? undefined,
        stars: row.stars ?? undefined,
      }));
    return { items, nextCursor: null };
  }

  /** Never fails: a search that could not be saved is only missing from a list of shortcuts. */
  save() {
    const { db, log } = this.platform;
    const searches = this.unsaved;
    this.unsaved = new Map();

    return this.inTurn(async () => {
      if (searches.size === 0) return;
      await db.transaction().execute(async (transaction) => {
        for (const [userId, rows] of searches) {
          await merge(new CompanyScope(transaction, rows[0]!.companyId), userId, rows);
        }
      });
    }).catch((err: unknown) => log.warn({ err }, "recent searches not saved"));
  }
}

const byPlatform = new WeakMap<Platform, RecentSearches>();

export function recentSearchesOf(platform: Platform) {
  if (!byPlatform.has(platform)) byPlatform.set(platform, new RecentSearches(platform));
  return byPlatform.get(platform)!;
}
