import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { extname } from "node:path";
import { pipeline } from "node:stream";
import { DecodeStream } from "encoding-sniffer";
import Papa from "papaparse";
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

/** Takes the place of a row that cannot be split. */
export const UNCLOSED_QUOTE: Cell[] = [];

const MAX_ROW_LENGTH = MEGABYTE;

async function* textRows(path: string, delimiter: string, encoding: string) {
  const decoder = new DecodeStream({ transportLayerEncodingLabel: encoding });
  // A failure to read reaches the loop below.
  const chunks = pipeline(createReadStream(path), decoder, () => {});
  const parser = new Papa.Parser({ delimiter, newline: "\n" });
  let rest = "";

  function wholeRows(chunk: string) {
    // A last \r waits for the next chunk, which may begin with its \n.
    const text = (rest + chunk).replace(/\r\n|\r(?!$)/g, "\n");
    const { data, errors, meta }: Papa.ParseResult<Cell[]> = parser.parse(text, 0, true);
    rest = text.slice(meta.cursor);
    const broken = new Set(errors.map((error) => error.row));
    return data.map((cells, row) => (broken.has(row) ? UNCLOSED_QUOTE : cells));
  }

  for await (const chunk of chunks) {
    for (const cells of wholeRows(chunk)) yield cells;
    if (rest.length > MAX_ROW_LENGTH) break;
  }
  if (rest.length <= MAX_ROW_LENGTH) yield* wholeRows("\n");
  if (rest) yield UNCLOSED_QUOTE;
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
