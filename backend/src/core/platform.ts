import type { DestinationStream, Logger } from "pino";
import { loadAccessTokens, type AccessTokens } from "#infrastructure/accessTokens";
import { systemClock, type Clock } from "#infrastructure/clock";
import { openDatabase, type Database } from "#infrastructure/database/database";
import { migrate } from "#infrastructure/database/migrate";
import { createLogger } from "#infrastructure/logger";
import type { Settings } from "#infrastructure/settings";

/** What one process shares: the server, a command or a test. */
export interface Platform {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  accessTokens: AccessTokens;
}

/** Opens and migrates the database. Close it with `platform.db.destroy()`. */
export async function openPlatform(
  settings: Settings,
  { clock = systemClock, logTo }: { clock?: Clock; logTo?: DestinationStream } = {}
): Promise<Platform> {
  const db = openDatabase(settings);
  try {
    await migrate(db);
    const log = createLogger(settings.logLevel, logTo);
    return { settings, db, clock, log, accessTokens: await loadAccessTokens(db) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
