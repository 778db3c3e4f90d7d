import { setTimeout as pause } from "node:timers/promises";
import type { Database } from "#infrastructure/database/database";

export interface LoadOptions {
  /** Check and count, but write nothing. */
  dryRun?: boolean;
  /** The workbook's sheet to load. */
  sheet?: string;
  /** No server uses the database yet, so the load need not leave it gaps. */
  alone?: boolean;
  onProgress?(step: string, done: number, total?: number): void;
}

export interface LoadReport {
  added: number;
  changed: number;
  unchanged: number;
  warnings: string[];
}

export const newReport = (ignoredHeadings: string[]): LoadReport => ({
  added: 0,
  changed: 0,
  unchanged: 0,
  warnings: ignoredHeadings.map((heading) => `The column ${JSON.stringify(heading)} is ignored.`),
});

// SQLite has no queue of writers: one that waits tries again every millisecond or two.
const TURN_MS = 15;
const GAP_MS = 4;

/** Runs a load's transactions, with gaps in which a running server gets its own writes in. */
export function pacedTransactions(db: Database, { alone }: LoadOptions) {
  let turnStart = 0;
  let lastCommit = -Infinity;

  return async (work: (transaction: Database) => Promise<unknown>) => {
    const idle = performance.now() - lastCommit;
    if (idle >= GAP_MS || lastCommit - turnStart >= TURN_MS) {
      if (!alone && idle < GAP_MS) await pause(GAP_MS - idle);
      turnStart = performance.now();
    }
    await db.transaction().execute(work);
    lastCommit = performance.now();
  };
}
