import type { MinorUnits } from "@staydesk/domain/common/money";

export const MAX_RATE_ROWS = 12_000_000;

/** One row of a rate sheet: consecutive nights of an offer, on the same terms. */
export interface Span {
  line: number;
  /** Day numbers, both included. */
  from: number;
  to: number;
  rate: MinorUnits;
  granted: number;
  /** Undefined keeps what is stored. */
  maxAdults: number | undefined;
  freeCancelDays: number | undefined;
}

/** The last span of a list in `Spans`. Zero is the empty list. */
export type SpanList = number;

/** Each field is as wide as the limit on it needs: rows, the rate and the allotment. */
const ROW_BYTES = 22;
const ROWS_PER_PAGE = 4096;

/** Holds a whole sheet in 22 bytes a row; as objects, ten million rows would take a gigabyte. */
export class Spans {
  private readonly pages: Buffer[] = [];
  private count = 0;

  append(list: SpanList, span: Span): SpanList {
    const [page, at] = this.locate(++this.count);
    page.writeUIntLE(list, at, 3);
    page.writeUInt32LE(span.line, at + 3);
    page.writeUInt16LE(span.from, at + 7);
    page.writeUInt16LE(span.to, at + 9);
    page.writeUIntLE(span.rate, at + 11, 5);
    page.writeUIntLE(span.granted, at + 16, 3);
    page.writeInt8(span.maxAdults ?? -1, at + 19);
    page.writeInt16LE(span.freeCancelDays ?? -1, at + 20);
    return this.count;
  }

  /** In the order of the file. */
  read(list: SpanList): Span[] {
    const unlessUnset = (value: number) => (value < 0 ? undefined : value);
    const spans = [];
    for (let row = list; row !== 0;) {
      const [page, at] = this.locate(row);
      row = page.readUIntLE(at, 3);
      spans.push({
        line: page.readUInt32LE(at + 3),
        from: page.readUInt16LE(at + 7),
        to: page.readUInt16LE(at + 9),
        rate: page.readUIntLE(at + 11, 5),
        granted: page.readUIntLE(at + 16, 3),
        maxAdults: unlessUnset(page.readInt8(at + 19)),
        freeCancelDays: unlessUnset(page.readInt16LE(at + 20)),
      });
    }
    return spans.reverse();
  }

  private locate(row: number): [page: Buffer, offset: number] {
    const index = Math.floor(row / ROWS_PER_PAGE);
    const page = (this.pages[index] ??= Buffer.alloc(ROWS_PER_PAGE * ROW_BYTES));
    return [page, (row % ROWS_PER_PAGE) * ROW_BYTES];
  }
}
