import { MAX_ADULTS } from "@staydesk/domain/catalog/stay";
import { fromDayNumber } from "@staydesk/domain/common/dates";
import { toAmount, type MinorUnits } from "@staydesk/domain/common/money";
import { LRUCache } from "lru-cache";
import type { LoadOptions } from "./loading";
import { offerColumns, SheetOffers, type Catalogue, type SheetOffer } from "./sheetOffers";
import { dateNotation, dateReader, type DateOrder } from "./sheets/dateCells";
import { Faults } from "./sheets/faults";
import type { Header } from "./sheets/header";
import {
  numberNotation,
  rateReader,
  wholeNumberReader,
  type DecimalMark,
} from "./sheets/numberCells";
import { forEachRow, type CellReader, type Row } from "./sheets/rows";
import { MAX_RATE_ROWS, Spans, type Span } from "./spans";

export const rateColumns = {
  required: [...offerColumns, "from", "to", "nightly_rate", "allotment"],
  optional: ["max_adults", "free_cancel_days"],
} as const;

type Column = (typeof rateColumns)["required" | "optional"][number];

export interface RateOptions extends LoadOptions {
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
}

export const MAX_DAYS_AHEAD = 5 * 366;
export const MAX_DAYS_BACK = 2 * 366;
const MAX_NIGHTS_PER_FILE = 50_000_000;
const MAX_ALLOTMENT = 1_000_000;

/** A program that writes an allotment as `5.0` says nothing about how a price was typed. */
const notationsOf = ({ dateOrder, decimal }: RateOptions) => ({
  dates: dateNotation(dateOrder),
  prices: numberNotation(decimal),
  counts: numberNotation(decimal),
});

function spanReader({ dates, prices, counts }: ReturnType<typeof notationsOf>, today: number) {
  const readDate = dateReader(dates);
  const readAllotment = wholeNumberReader(0, MAX_ALLOTMENT, counts);
  const readAdults = wholeNumberReader(1, 20, counts);
  const readCancelDays = wholeNumberReader(0, 365, counts);
  const rateReaders = new LRUCache<string, CellReader<MinorUnits>>({
    max: 200,
    memoMethod: (currency) => rateReader(currency, prices),
  });

  function checkDates(row: Row<Column>, from: number, to: number) {
    if (to < from) row.refuse("to", `This is before the first night, ${fromDayNumber(from)}.`);
    else if (to > today + MAX_DAYS_AHEAD) row.refuse("to", "This is over five years ahead.");
    else if (from < today - MAX_DAYS_BACK) row.refuse("from", "This is over two years ago.");
  }

  return (row: Row<Column>, currency: string | undefined): Span | undefined => {
    const from = row.required("from", readDate);
    const to = row.required("to", readDate);
    const rate = currency ? row.required("nightly_rate", rateReaders.memo(currency)) : undefined;
    const granted = row.required("allotment", readAllotment);
    const sleeps = row.optional("max_adults", readAdults);
    const freeCancelDays = row.optional("free_cancel_days", readCancelDays);
    // After a guess the file is read again or refused, so nothing is concluded from it.
    if (from === undefined || to === undefined || dates.isGuessed) return undefined;
    checkDates(row, from, to);
    if (!row.isSound || !rate || granted === undefined || prices.isGuessed) return undefined;
    const maxAdults = sleeps && Math.min(sleeps, MAX_ADULTS);
    return { line: row.line, from, to, rate, granted, maxAdults, freeCancelDays };
  };
}

/** Rows may cover the same night only if they agree on it. */
function checkOverlaps({ facts }: SheetOffer, spans: Span[], faults: Faults) {
  const terms = [
    ["nightly_rate", "price", (span: Span) => toAmount(span.rate, facts.currency)],
    ["allotment", "allotment", (span: Span) => span.granted],
    ["max_adults", "limit", (span: Span) => span.maxAdults],
    ["free_cancel_days", "deadline", (span: Span) => span.freeCancelDays],
  ] as const;

  let furthest: Span | undefined;
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    if (furthest && span.from <= furthest.to) {
      const other = furthest;
      const [column, noun, valueOf] = terms.find(([, , of]) => of(span) !== of(other)) ?? [];
      if (valueOf) {
        const night = fromDayNumber(span.from);
        faults.add(
          { line: span.line, column, value: valueOf(span) },
          `Two ${noun}s for the night of ${night}: line ${other.line} has ${valueOf(other) ?? "none"}.`
        );
      }
    }
    if (!furthest || span.to > furthest.to) furthest = span;
  }
}

/** Checks the whole sheet, and holds it compactly for the load. */
export async function readRateSheet(
  header: Header<Column>,
  catalogue: Catalogue,
  today: number,
  options: RateOptions
) {
  const byKind = notationsOf(options);
  const readSpan = spanReader(byKind, today);
  const notations = Object.values(byKind);
  const mustStartAgain = () => notations.some((notation) => notation.needsSecondReading);

  for (;;) {
    const [faults, offers, spans] = [new Faults(), new SheetOffers(catalogue), new Spans()];
    let nights = 0;
    await forEachRow(header, { faults, maxRows: MAX_RATE_ROWS }, (row) => {
      if (row.line % 10_000 === 0) options.onProgress?.("Checking lines", row.line);
      const offer = offers.of(row);
      const span = readSpan(row, offer?.facts.currency);
      if (mustStartAgain()) return "stop";
      if (!offer || !span) return;
      offer.spans = spans.append(offer.spans, span);
      nights += span.to - span.from + 1;
      if (nights > MAX_NIGHTS_PER_FILE) {
        throw new Error("A file prices at most 50 million nights. Split it.");
      }
    });
    if (mustStartAgain()) {
      for (const notation of notations) notation.startAgain();
      continue;
    }

    for (const notation of notations) notation.reportDoubt(faults);
    const hotels = [...offers.hotels.values()];
    for (const offer of hotels.flatMap((hotel) => [...hotel.offers.values()])) {
      checkOverlaps(offer, spans.read(offer.spans), faults);
    }
    faults.throwAny();
    return { hotels, spans };
  }
}
