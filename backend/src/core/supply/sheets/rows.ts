import { UNCLOSED_QUOTE, type Cell } from "#infrastructure/spreadsheets";
import { CellFault, type Faults, type Place } from "./faults";
import type { Header } from "./header";

export type CellReader<Value> = (cell: Cell, place: Place) => Value;

export class Row<Column extends string> {
  isSound = true;

  constructor(
    readonly line: number,
    private readonly cells: Cell[],
    private readonly header: Header<Column>,
    private readonly faults: Faults
  ) {}

  /** Empty also where the sheet lacks the column. */
  cell(column: Column): Cell {
    const position = this.header.positions.get(column);
    const cell = position === undefined ? "" : (this.cells[position] ?? "");
    if (typeof cell === "number") return cell;
    const text = cell.trim();
    // The parser sees no quoting where a space comes between the delimiter and the quote.
    return cell.startsWith(' "') && text.endsWith('"') ? text.slice(1, -1) : text;
  }

  /** Undefined for an empty cell, and for one whose fault is now on the list. */
  optional<Value>(column: Column, read: CellReader<Value>): Value | undefined {
    const value = this.cell(column);
    try {
      return value === "" ? undefined : read(value, { line: this.line, column, value });
    } catch (error) {
      if (!(error instanceof CellFault)) throw error;
      return this.refuse(column, error.message);
    }
  }

  required<Value>(column: Column, read: CellReader<Value>): Value | undefined {
    const value = this.optional(column, read);
    const isEmpty = value === undefined && this.cell(column) === "";
    return isEmpty ? this.refuse(column, "This cell is empty.") : value;
  }

  refuse(column: Column, message: string): undefined {
    this.isSound = false;
    this.faults.add({ line: this.line, column, value: this.cell(column) }, message);
  }
}

const isBlank = (cell: Cell) => typeof cell === "string" && cell.trim() === "";

/** A quoted cell can hold line breaks. A workbook's rows are numbered regardless. */
function extraLines(cells: Cell[]) {
  let count = 0;
  for (const cell of cells) {
    if (typeof cell === "string" && cell.includes("\n")) count += cell.split("\n").length - 1;
  }
  return count;
}

/** Visits each row of data under the header, until `visit` answers "stop". */
export async function forEachRow<Column extends string>(
  header: Header<Column>,
  { faults, maxRows }: { faults: Faults; maxRows: number },
  visit: (row: Row<Column>) => "stop" | void
) {
  const width = header.cells.length;
  const repeatsHeader = (cells: Cell[]) => header.cells.every((cell, at) => cell === cells[at]);
  let [nextLine, index, count] = [1, 0, 0];

  // An unquoted "120,50" shifts the cells after it. A spare delimiter at the row's end does not,
  // but the two look alike where the last cell may be empty.
  const overflows = (cells: Cell[]) =>
    cells.length > width && !(header.endsInRequired && cells.slice(width).every(isBlank));

  for await (const cells of header.grid.rows()) {
    const line = nextLine;
    nextLine += 1 + (header.grid.sheetName ? 0 : extraLines(cells));
    if (index++ <= header.rowsAbove) continue;
    if (cells === UNCLOSED_QUOTE) return faults.add({ line }, "A quote here is never closed.");
    if (cells.every(isBlank) || repeatsHeader(cells)) continue;
    if (++count > maxRows) {
      throw new Error(`A file holds at most ${maxRows.toLocaleString("en")} rows. Split it.`);
    }
    if (overflows(cells)) {
      const counts = `This row has ${cells.length} cells, and the header ${width}.`;
      const fix = "Put quotes around a value that holds the delimiter, or remove a spare one.";
      faults.add({ line }, `${counts} ${fix}`);
    } else if (visit(new Row(line, cells, header, faults)) === "stop") return;
  }
  if (count === 0) throw new Error("The file has no rows under its header.");
}
