import { foldedWords } from "@staydesk/domain/common/text";
import type { Cell, Grid } from "#infrastructure/spreadsheets";

export interface Columns<Column extends string> {
  required: readonly Column[];
  optional: readonly Column[];
}

export interface Header<Column extends string> {
  grid: Grid;
  cells: Cell[];
  /** How many rows, such as a title, come before it. */
  rowsAbove: number;
  positions: Map<Column, number>;
  /** Headings that name no column of ours. */
  ignored: string[];
  /** Its last column is one that a row must fill. */
  endsInRequired: boolean;
}

const MAX_ROWS_ABOVE = 50;

/** `Hotel Code`, `hotelCode` and `hotel_code` are one heading. */
const keyOf = (heading: Cell) => foldedWords(String(heading)).join("");

function readHeadings<Column extends string>(
  cells: Cell[],
  { required, optional }: Columns<Column>
) {
  const keys = cells.map(keyOf);
  const named = [...required, ...optional].filter((name) => keys.includes(keyOf(name)));
  const positions = new Map(named.map((name) => [name, keys.indexOf(keyOf(name))]));
  const others = cells.filter((cell, at) => cell !== "" && ![...positions.values()].includes(at));
  const endsInRequired = required.some((name) => positions.get(name) === cells.length - 1);
  return { cells, positions, ignored: others.map(String), endsInRequired };
}

/** The row near the top of the grid that names the most columns. */
async function likeliestHeader<Column extends string>(grid: Grid, columns: Columns<Column>) {
  let best: Header<Column> = { grid, rowsAbove: 0, ...readHeadings([], columns) };
  let rowsAbove = 0;
  for await (const cells of grid.rows()) {
    const headings = readHeadings(cells, columns);
    if (headings.positions.size > best.positions.size) best = { grid, rowsAbove, ...headings };
    if (++rowsAbove > MAX_ROWS_ABOVE) break;
  }
  return best;
}

function gridsNamed(grids: Grid[], sheetName: string | undefined) {
  if (sheetName === undefined) return grids;
  const named = grids.filter((grid) => grid.sheetName === sheetName);
  if (named.length === 0) throw new Error(`The file has no sheet named "${sheetName}".`);
  return named;
}

/** The header also decides the delimiter of a text file, and the sheet of a workbook. */
export async function findHeader<Column extends string>(
  grids: Grid[],
  columns: Columns<Column>,
  sheetName?: string
): Promise<Header<Column>> {
  const { required } = columns;
  const headers = await Promise.all(
    gridsNamed(grids, sheetName).map((grid) => likeliestHeader(grid, columns))
  );
  const missingFrom = (header: Header<Column>) =>
    required.filter((name) => !header.positions.has(name));
  const [header, rival] = headers.sort((a, b) => missingFrom(a).length - missingFrom(b).length);

  if (!header || header.positions.size < 2) {
    throw new Error(
      `No header row was found. It needs the columns ${required.join(", ")}.\n` +
        "If the file has one, it may not be UTF-8: name its encoding with --encoding."
    );
  }
  const at = `Line ${header.rowsAbove + 1}`;
  if (missingFrom(header).length > 0) {
    throw new Error(`${at}: the header lacks ${missingFrom(header).join(", ")}.`);
  }
  const found = [...header.positions.keys()].map(keyOf);
  const twice = header.ignored.find((heading) => found.includes(keyOf(heading)));
  if (twice) throw new Error(`${at}: the header has ${twice} twice.`);
  if (rival && missingFrom(rival).length === 0) {
    const both = `"${header.grid.sheetName}" and "${rival.grid.sheetName}"`;
    throw new Error(`The sheets ${both} could both be loaded. Choose one with --sheet.`);
  }
  return header;
}
