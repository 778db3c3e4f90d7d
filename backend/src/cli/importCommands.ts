import { InvalidArgumentError, Option, type Command } from "commander";
import type { Platform } from "#core/platform";
import { importHotels } from "#core/supply/importHotels";
import { importRates } from "#core/supply/importRates";
import type { LoadReport } from "#core/supply/loading";
import type { RateOptions } from "#core/supply/rateSheet";
import { dateOrders } from "#core/supply/sheets/dateCells";
import { decimalMarks } from "#core/supply/sheets/numberCells";
import { openGrids, type Grid } from "#infrastructure/spreadsheets";
import { formatCount, withProgress } from "./progress";
import { print, warn, withPlatform, type Shell } from "./shell";

type Flags = RateOptions & { encoding?: string };
type Importer = (platform: Platform, grids: Grid[], options: RateOptions) => Promise<LoadReport>;

const HOTELS_HELP = `
Columns, in any order: code, name, city, country, stars, address, [amenities], [timezone]
Loading a code again updates its hotel. Separate amenities with |.

Examples:
  staydesk import hotels hotels.xlsx
  staydesk import hotels old-export.csv --encoding windows-1252`;

const RATES_HELP = `
Columns, in any order: hotel_code, supplier, room_type, board, refundable, currency, from, to,
nightly_rate, allotment, [max_adults], [free_cancel_days]
"from" and "to" are the first and the last night. Allotment 0 stops sales.

Examples:
  staydesk import rates summer.csv --dry-run
  staydesk import rates summer.csv --date-order dmy --decimal comma`;

function encodingNamed(label: string) {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError("Use a name such as windows-1252, shift_jis or utf-16le.");
  }
}

const loadWith = (shell: Shell, load: Importer, things: string) => (file: string, flags: Flags) =>
  withPlatform(shell, async (platform) => {
    const grids = await openGrids(file, flags.encoding);
    const report = await withProgress(shell, (onProgress) =>
      load(platform, grids, { ...flags, onProgress })
    );
    for (const warning of report.warnings) warn(shell, `Warning: ${warning}`);
    const outcomes = ["added", "changed", "unchanged"] as const;
    const counts = outcomes.map((outcome) => `${formatCount(report[outcome])} ${outcome}`);
    print(shell, `${things}: ${counts.join(", ")}.`);
    if (flags.dryRun) print(shell, "This was a dry run, so nothing was loaded.");
  });

export function addImportCommands(program: Command, shell: Shell) {
  const group = program.command("import").description("load hotels or rates from a sheet");
  const sheetCommand = (name: string) =>
    group
      .command(name)
      .argument("<file>", "a CSV, TSV or xlsx file")
      .option("--dry-run", "check the file and count its changes, but load nothing")
      .option(
        "--encoding <name>",
        "for text that is not UTF-8, such as windows-1252",
        encodingNamed
      )
      .option("--sheet <name>", "which sheet of a workbook to load");

  sheetCommand("hotels")
    .description("check a list of hotels, then add and update them")
    .addHelpText("after", HOTELS_HELP)
    .action(loadWith(shell, importHotels, "Hotels"));

  sheetCommand("rates")
    .description("check a rate sheet, then set the nights that it names")
    .addOption(new Option("--date-order <order>", "how to read 03/04/2028").choices(dateOrders))
    .addOption(new Option("--decimal <mark>", "how to read 1,355").choices(decimalMarks))
    .addHelpText("after", RATES_HELP)
    .action(loadWith(shell, importRates, "Nightly rates"));
}
