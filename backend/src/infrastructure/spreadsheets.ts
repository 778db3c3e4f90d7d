import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { extname } from "node:path";
import { pipeline } from "node:stream";
import { parse, type Parser } from "csv-parse";
import { DecodeStream } from "encoding-sniffer";
import readWorkbook from "read-excel-file/node";

/** Only a workbook's number cells are numbers, which therefore need no guess at their notation. */
export type Cell = string | number;

/** One way to see a file as rows: a workbook's sheet, or text split at one delimiter. */
export interface Grid {
  sheetName?: string;
  rows(): AsyncIterable<Cell[]> | Iterable<Cell[]>;
}

const MEGABYTE = 1024 * 1024;
export const MAX_TEXT_BYTES = 2048 * MEGABYTE;
/** A workbook is unpacked in memory; text is streamed. */
export const MAX_WORKBOOK_BYTES = 20 * MEGABYTE;

/** Takes the place of a row that cannot be split. An error would lose the good rows before it. */
export const UNCLOSED_QUOTE: Cell[] = [];

function textRows(path: string, delimiter: string, encoding: string) {
  const parser: Parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: 64 * 1024,
    skip_records_with_error: true,
    on_skip: () => void parser.push(UNCLOSED_QUOTE),
  });
  const text = new DecodeStream({ transportLayerEncodingLabel: encoding });
  // A failure to read reaches whoever iterates the rows.
  return pipeline(createReadStream(path), text, parser, () => {});
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString();
  // Excel keeps 15 digits; the rest is the noise of binary fractions.
  return typeof value === "number" ? Number(value.toPrecision(15)) : String(value ?? "");
}

async function workbookGrids(path: string): Promise<Grid[]> {
  const sheets = await readWorkbook(path).catch(() => {
    throw new Error(`${path} is not a readable Excel workbook. Save it again as .xlsx or CSV.`);
  });
  return sheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    rows: () => data.map((row) => row.map(toCell)),
  }));
}

export async function openGrids(path: string, encoding = "utf-8"): Promise<Grid[]> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new Error(`There is no file at ${path}`);
  const extension = extname(path).toLowerCase();
  if ([".xls", ".ods", ".numbers"].includes(extension)) {
    throw new Error(`${extension} files cannot be read. Save the sheet as .xlsx or CSV.`);
  }
  const isWorkbook = extension === ".xlsx";
  const limit = isWorkbook ? MAX_WORKBOOK_BYTES : MAX_TEXT_BYTES;
  if (file.size > limit) {
    throw new Error(`${path} is larger than ${limit / MEGABYTE} MB. Split it, or save it as CSV.`);
  }
  if (isWorkbook) return workbookGrids(path);
  return [",", ";", "\t", "|"].map((delimiter) => ({
    rows: () => textRows(path, delimiter, encoding),
  }));
}
