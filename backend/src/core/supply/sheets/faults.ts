import type { Cell } from "#infrastructure/spreadsheets";

export interface Place {
  line: number;
  column?: string;
  value?: Cell;
}

const MAX_FAULTS = 50;

/** Thrown by a cell's reader, which knows what is wrong but not where. */
export class CellFault extends Error {}

export function describePlace({ line, column, value }: Place) {
  const text = String(value ?? "").slice(0, 60);
  const parts = [`Line ${line}`, column && `column ${column}`, text && JSON.stringify(text)];
  return parts.filter(Boolean).join(", ");
}

/** Gathers a file's faults, so that one run reports them together. */
export class Faults {
  private readonly found: (Place & { message: string })[] = [];

  add(place: Place, message: string) {
    this.found.push({ ...place, message });
    if (this.found.length >= MAX_FAULTS) this.throwAny(`Stopped after ${MAX_FAULTS} faults. `);
  }

  throwAny(note = "") {
    if (this.found.length === 0) return;
    const lines = this.found
      .sort((a, b) => a.line - b.line)
      .map((fault) => `${describePlace(fault)}: ${fault.message}`);
    throw new Error([...lines, `${note}Nothing was loaded.`].join("\n"));
  }
}
