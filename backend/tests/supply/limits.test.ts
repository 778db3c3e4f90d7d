import { truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { Faults } from "#core/supply/sheets/faults";
import { findHeader } from "#core/supply/sheets/header";
import { forEachRow } from "#core/supply/sheets/rows";
import { MAX_TEXT_BYTES, MAX_WORKBOOK_BYTES, openGrids } from "#infrastructure/spreadsheets";
import { emptyDatabase } from "../support/database";

/** A file that is padded with zeros to `size`, which takes no room on disk. */
async function fileOf(name, content, size = Buffer.byteLength(content)) {
  const file = join((await emptyDatabase()).DATA_DIR, name);
  writeFileSync(file, content);
  truncateSync(file, size);
  return file;
}

async function linesOf(file, maxRows = Infinity) {
  const header = await findHeader(await openGrids(file), { required: ["a", "b"], optional: [] });
  const [faults, lines] = [new Faults(), []];
  await forEachRow(header, { faults, maxRows }, (row) => void lines.push(row.line));
  faults.throwAny();
  return lines;
}

test("a file past its size limit is refused unread", async () => {
  await expect(openGrids(await fileOf("a.csv", "", MAX_TEXT_BYTES))).resolves.not.toEqual([]);
  await expect(openGrids(await fileOf("a.csv", "", MAX_TEXT_BYTES + 1))).rejects.toThrow("larger");
  await expect(openGrids(await fileOf("a.xlsx", "", MAX_WORKBOOK_BYTES + 1))).rejects.toThrow(
    "larger"
  );
});

test("a row past the limit stops the reading", async () => {
  const file = await fileOf("a.csv", "a,b\n1,2\n\n3,4\n");
  await expect(linesOf(file, 2)).resolves.toEqual([2, 4]);
  await expect(linesOf(file, 1)).rejects.toThrow("at most 1 rows");
});

test("a row without end is refused before it fills the memory", async () => {
  const file = await fileOf("a.csv", 'a,b\n1,2\n"', MAX_TEXT_BYTES);
  await expect(linesOf(file)).rejects.toThrow("Line 3");
});

test("line numbers stay right wherever a chunk of the file ends", async () => {
  // Nine bytes a row, so that chunks of 64 KB end at each place in a row in turn.
  const lines = await linesOf(await fileOf("a.csv", `a,b\r\n${'"1",“\r\n'.repeat(70_000)}`));
  expect([lines.length, lines.at(-1)]).toEqual([70_000, 70_001]);
});
