import { Command, CommanderError } from "commander";
import manifest from "../../package.json" with { type: "json" };
import { addBackupCommands } from "./backupCommands";
import { addCompanyCommands } from "./companyCommands";
import { addDemoCommand } from "./demo/demoCommand";
import { addExportCommands } from "./exportCommands";
import { describeFailure } from "./failures";
import { addImportCommands } from "./importCommands";
import { addServeCommand } from "./serveCommand";
import { warn, type Shell } from "./shell";
import { addUserCommands } from "./userCommands";

const FIRST_STEPS = `
To try it:
  staydesk demo

To run it on your own hotels:
  staydesk import hotels hotels.csv
  staydesk import rates rates.csv
  staydesk company create --name "Acme Travel" --country FR --currency EUR --admin-email ana@acme.example
  staydesk serve

"staydesk serve --help" lists the settings, which every command shares.`;

function createProgram(shell: Shell) {
  const program = new Command("staydesk")
    .description("Hotel search, price comparison and reservations for travel agencies")
    .version(manifest.version)
    .showHelpAfterError("Add --help to see how it is used.")
    .configureOutput({
      writeOut: (text) => shell.stdout.write(text),
      writeErr: (text) => shell.stderr.write(text),
    })
    .addHelpText("after", FIRST_STEPS)
    .exitOverride();

  addDemoCommand(program, shell);
  addServeCommand(program, shell);
  addImportCommands(program, shell);
  addExportCommands(program, shell);
  addCompanyCommands(program, shell);
  addUserCommands(program, shell);
  addBackupCommands(program, shell);
  return program;
}

/** Runs one command line, and gives its exit code. */
export async function runCommand(args: string[], shell: Shell): Promise<number> {
  try {
    await createProgram(shell).parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    warn(shell, describeFailure(error));
    return 1;
  }
}
