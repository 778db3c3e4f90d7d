import { pipeline } from "node:stream/promises";
import { MINUTE, plusTime } from "@staydesk/domain/common/dates";
import { InvalidArgumentError, type Command } from "commander";
import { z } from "zod";
import { supplierStaysCsv } from "#core/supply/supplierStays";
import { warn, withPlatform, type Shell } from "./shell";

const HELP = `
Each row is a stay as it stands now, marked new, changed or cancelled. Holds are left out.

Example:
  staydesk export bookings --supplier "Atlas Rooms" --since 2028-03-01T06:00Z > atlas.csv`;

const moment = z.union([
  z.iso.date(),
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: -1 }),
]);

function toInstant(text: string) {
  if (moment.safeParse(text).success) return new Date(text).toISOString();
  throw new InvalidArgumentError("Use a date, or a time with its zone: 2028-03-01T06:00Z.");
}

export function addExportCommands(program: Command, shell: Shell) {
  program
    .command("export")
    .description("write what was sold as CSV")
    .command("bookings")
    .description("a supplier's new, changed and cancelled stays, to standard output")
    .requiredOption("--supplier <name>", "as in the rate sheets")
    .requiredOption(
      "--since <time>",
      "a date (from midnight UTC), or a time with its zone",
      toInstant
    )
    .addHelpText("after", HELP)
    .action(({ supplier, since }: { supplier: string; since: string }) =>
      withPlatform(shell, async ({ db, clock }) => {
        // A change is stamped before it commits, so the next export looks back a little.
        const nextSince = plusTime(clock(), -MINUTE);
        await pipeline(await supplierStaysCsv(db, supplier, since), shell.stdout, { end: false });
        warn(shell, `To miss nothing, use --since ${nextSince} next time.`);
      })
    );
}
