import { pipeline, type Readable } from "node:stream";
import { stringify } from "csv-stringify";

/** Each column's heading, and how to read it from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

/** A negative amount begins with a minus, as a formula can, yet must stay a number. */
const sparingAmounts = (value: string) =>
  /^-\d+(\.\d+)?$/.test(value) ? { value, escape_formulas: false } : value;

/**
 * Writes rows as they arrive, in the form that Excel opens cleanly: a byte-order mark, CRLF, and a
 * quote before any text that it would run as a formula. A failing source fails the stream.
 */
export function csvStream<Row>(
  columns: CsvColumns<Row>,
  rows: Iterable<Row> | AsyncIterable<Row>
): Readable {
  const readers = Object.values(columns);
  async function* records() {
    yield Object.keys(columns);
    for await (const row of rows) yield readers.map((read) => read(row));
  }
  const csv = stringify({
    bom: true,
    record_delimiter: "windows",
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    cast: { string: sparingAmounts },
  });
  return pipeline(records, csv, () => {});
}
