import { plusTime } from "@staydesk/domain/common/dates";
import { onTestFinished } from "vitest";
import { createServer } from "#controllers/server";
import { jobs } from "#core/jobs";
import { openPlatform } from "#core/platform";
import { readSettings } from "#infrastructure/settings";
import { emptyDatabase } from "./database";

export const START = "2027-03-01T10:00:00.000Z";

/** Calls the API as whoever `authorization` vouches for. Every call gives `{ status, body }`. */
export function clientOf(app, authorization = async () => undefined) {
  const call = async (method, path, { query, body, headers } = {}) => {
    const token = await authorization();
    const response = await app.inject({
      method,
      url: `/api${path}`,
      query,
      payload: body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  return {
    call,
    get: (path, query, headers) => call("GET", path, { query, headers }),
    post: (path, body, headers) => call("POST", path, { body, headers }),
    patch: (path, body, headers) => call("PATCH", path, { body, headers }),
    delete: (path, headers) => call("DELETE", path, { headers }),
  };
}

/** The real server on a real, empty database, with a clock that only the test moves. */
export async function startServer({ now = START, env = {}, webAppRoot = undefined } = {}) {
  const environment = { RATE_LIMIT_PER_MINUTE: "1000000", ...(await emptyDatabase()), ...env };
  const logLines = [];
  const platform = await openPlatform(readSettings(environment), {
    clock: () => now,
    logTo: { write: (line) => logLines.push(line) },
  });
  const app = await createServer(platform, webAppRoot);
  onTestFinished(async () => {
    await app.close();
    await platform.db.destroy();
  });

  return {
    app,
    platform,
    db: platform.db,
    /** Gives a command or a second server the same database. */
    environment,
    logLines,
    nobody: clientOf(app),
    withToken: (accessToken) => clientOf(app, async () => accessToken),
    setTime: (instant) => (now = new Date(instant).toISOString()),
    advance: (milliseconds) => (now = plusTime(now, milliseconds)),
    async runJobs() {
      for (const job of jobs) await job.run(platform);
    },
  };
}
