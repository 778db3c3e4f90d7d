import { MAX_ADULTS } from "@staydesk/domain/catalog/stay";
import { fromDayNumber, toDayNumber } from "@staydesk/domain/common/dates";
import type { Database } from "#infrastructure/database/database";
import { newId } from "#infrastructure/ids";
import type { Grid } from "#infrastructure/spreadsheets";
import { lockHotel } from "../catalog/hotels";
import type { Platform } from "../platform";
import { newReport, pacedTransactions, type LoadReport } from "./loading";
import { nightWriter, type NightTerms } from "./nightWriter";
import { rateColumns, readRateSheet, type RateOptions } from "./rateSheet";
import { offerIdentity, type Catalogue, type OfferFacts, type SheetHotel } from "./sheetOffers";
import { findHeader } from "./sheets/header";
import type { Span, Spans } from "./spans";

type StoredNight = NightTerms & { sold: number };

interface OfferChange {
  hotelId: string;
  /** Undefined for a new offer. */
  key: number | undefined;
  facts: OfferFacts;
  nights: NightTerms[];
}

/** Small hotels share a commit, since each one waits for the disk. */
const NIGHTS_PER_COMMIT = 4000;
const OFFERS_PER_COMMIT = 50;

const fillsCommit = (changes: OfferChange[]) =>
  changes.length >= OFFERS_PER_COMMIT ||
  changes.reduce((sum, { nights }) => sum + nights.length, 0) >= NIGHTS_PER_COMMIT;

async function storedCatalogue(db: Database): Promise<Catalogue> {
  const hotels = await db.selectFrom("hotels").select(["code", "id"]).execute();
  const suppliers = await db.selectFrom("offers").select("supplier").distinct().execute();
  return {
    hotelIds: new Map(hotels.map(({ code, id }) => [code, id])),
    suppliers: suppliers.map(({ supplier }) => supplier),
  };
}

async function storedNights(db: Database, offerKey: number, spans: Span[]) {
  const rows = await db
    .selectFrom("nightlyRates")
    .select(["night", "rate", "granted", "sold", "maxAdults", "freeCancelDays"])
    .where("offerKey", "=", offerKey)
    .where("night", ">=", Math.min(...new Set(spans.map((span) => span.from))))
    .where("night", "<=", Math.max(...new Set(spans.map((span) => span.to))))
    .execute();
  return new Map(rows.map((row) => [row.night, row]));
}

/** The nights to write, and those on which more rooms are sold than the sheet grants. */
function compareNights(spans: Span[], stored: Map<number, StoredNight>, report: LoadReport) {
  const nights: NightTerms[] = [];
  const oversold: { line: number; night: number; granted: number; sold: number }[] = [];
  let night = 0;
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const { line, rate, granted } = span;
    for (night = Math.max(night, span.from); night <= span.to; night++) {
      const before = stored.get(night);
      const maxAdults = span.maxAdults ?? before?.maxAdults ?? MAX_ADULTS;
      const freeCancelDays = span.freeCancelDays ?? before?.freeCancelDays ?? 0;
      const isSame =
        before?.rate === rate &&
        before.granted === granted &&
        before.maxAdults === maxAdults &&
        before.freeCancelDays === freeCancelDays;

      report[isSame ? "unchanged" : before ? "changed" : "added"]++;
      if (!isSame) nights.push({ night, rate, granted, maxAdults, freeCancelDays });
      if (before && before.sold > granted)
        oversold.push({ line, night, granted, sold: before.sold });
    }
  }
  return { nights, oversold };
}

/** Reads outside any transaction, so that the hotel is locked only while it is written. */
async function changesTo(db: Database, hotel: SheetHotel, sheet: Spans, report: LoadReport) {
  const offers = await db
    .selectFrom("offers")
    .selectAll()
    .where("hotelId", "=", hotel.id)
    .execute();
  const keys = new Map(offers.map((offer) => [offerIdentity(offer), offer.key]));
  const changes: OfferChange[] = [];
  for (const [identity, { facts, spans: list }] of hotel.offers) {
    const [key, spans] = [keys.get(identity), sheet.read(list)];
    const stored = key === undefined ? new Map() : await storedNights(db, key, spans);
    const { nights, oversold } = compareNights(spans, stored, report);
    if (nights.length > 0) changes.push({ hotelId: hotel.id, key, facts, nights });

    const [first, ...more] = oversold;
    if (!first) continue;
    report.warnings.push(
      `Line ${first.line}: ${hotel.code}, ${facts.supplier}, ${facts.roomType} has an allotment of ` +
        `${first.granted} on ${fromDayNumber(first.night)}, below the ${first.sold} sold` +
        `${more.length > 0 ? ` (and on ${more.length} more)` : ""}. The reservations stand.`
    );
  }
  return changes;
}

async function addOffer(db: Database, hotelId: string, facts: OfferFacts) {
  const { key } = await db
    .insertInto("offers")
    .values({ ...facts, id: newId(), hotelId })
    .returning("key")
    .executeTakeFirstOrThrow();
  return key;
}

/** Sets the nights that the sheet names, and leaves all others. No hotel is ever half done. */
export async function importRates(
  { db, clock }: Pick<Platform, "db" | "clock">,
  grids: Grid[],
  options: RateOptions = {}
): Promise<LoadReport> {
  const header = await findHeader(grids, rateColumns, options.sheet);
  const today = toDayNumber(clock().slice(0, 10));
  const { hotels, spans } = await readRateSheet(header, await storedCatalogue(db), today, options);

  const report = newReport(header.ignored);
  const commit = pacedTransactions(db, options);
  const writeNights = nightWriter();
  const write = (changes: OfferChange[]) =>
    commit(async (transaction) => {
      const hotelIds = [...new Set(changes.map(({ hotelId }) => hotelId))];
      for (const id of hotelIds.sort()) await lockHotel(transaction, id);
      for (const { hotelId, key, facts, nights } of changes) {
        const offerKey = key ?? (await addOffer(transaction, hotelId, facts));
        await writeNights(transaction, offerKey, nights, Date.parse(clock()));
      }
    });

  const step = options.dryRun ? "Comparing hotels" : "Pricing hotels";
  const waiting: OfferChange[] = [];
  for (const [done, hotel] of hotels.entries()) {
    options.onProgress?.(step, done, hotels.length);
    const changes = await changesTo(db, hotel, spans, report);
    if (!options.dryRun) waiting.push(...changes);
    if (fillsCommit(waiting)) await write(waiting.splice(0));
  }
  if (waiting.length > 0) await write(waiting);
  return report;
}
