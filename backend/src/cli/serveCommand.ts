import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Command } from "commander";
import { createServer } from "#controllers/server";
import { startJobs } from "#core/jobs";
import type { Platform } from "#core/platform";
import { print, warn, withPlatform, type Shell } from "./shell";

/** The build puts the web app beside the bundled command. */
const BUILT_WEB_APP = fileURLToPath(new URL("web", import.meta.url));

const SETTINGS_HELP = `
Settings, from the environment:
  HOST, PORT             where to listen (127.0.0.1, 8080)
  PUBLIC_URL             the address that users open, and the start of every link
  DATA_DIR               the folder of the SQLite database
  DATABASE_URL           use PostgreSQL instead
  SMTP_URL, MAIL_FROM    mail invites and reset links
  ADVISORY_SOURCE        a JSON file or URL of country advisories
  RATE_LIMIT_PER_MINUTE  calls per user (600)
  TRUST_PROXY            addresses of proxies whose X-Forwarded-For is believed
  WEB_APP_DIR            serve another export of the web app
  LOG_LEVEL              silent, error, warn or info (warn)

Example:
  PUBLIC_URL=https://hotels.example.com DATA_DIR=/var/lib/staydesk staydesk serve`;

function webAppFolder({ settings }: Platform, shell: Shell) {
  const folder = settings.webAppDir ?? BUILT_WEB_APP;
  if (existsSync(join(folder, "index.html"))) return folder;
  if (settings.webAppDir) throw new Error(`WEB_APP_DIR has no index.html: ${folder}`);
  warn(shell, "This process has no built web app, and serves only the API.");
  return undefined;
}

/** Serves until asked to stop, then lets calls and timed jobs under way finish. */
export async function serve(platform: Platform, shell: Shell, announce: () => void) {
  const { host, port } = platform.settings;
  const server = await createServer(platform, webAppFolder(platform, shell));
  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "EADDRINUSE"
      ? new Error(`Port ${port} is in use. Stop what uses it, or set PORT to another.`)
      : new Error(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
  });
  const stopJobs = startJobs(platform);
  const stopRequested = shell.stopRequested();
  announce();

  await stopRequested;
  await Promise.all([server.close(), stopJobs()]);
}

export function addServeCommand(program: Command, shell: Shell) {
  program
    .command("serve")
    .description("migrate the database, then serve the API and the web app")
    .addHelpText("after", SETTINGS_HELP)
    .action(() =>
      withPlatform(shell, (platform) =>
        serve(platform, shell, () =>
          print(shell, `Staydesk is running at ${platform.settings.publicUrl}`)
        )
      )
    );
}
