import rateLimit from "@fastify/rate-limit";
import { MINUTE, SECOND } from "@staydesk/domain/common/dates";
import { getHealth } from "@staydesk/domain/common/health";
import { Refusal } from "@staydesk/domain/refusal";
import type { FastifyInstance } from "fastify";
import { recentSearchesOf } from "#core/catalog/recentSearches";
import type { Platform } from "#core/platform";
import { accountRoutes } from "./accounts";
import { hotelRoutes } from "./hotels";
import { Routes } from "./http/routes";
import { noticeRoutes } from "./notices";
import { requestRoutes } from "./requests";
import { reservationRoutes } from "./reservations";
import { workflowRoutes } from "./workflow";

/** Everything under `/api`. */
export async function api(app: FastifyInstance, { platform }: { platform: Platform }) {
  await app.register(rateLimit, {
    max: platform.settings.rateLimitPerMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.caller?.user.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal("too_many_requests", { retryAfter: Math.ceil(ttl / SECOND) }),
  });
  app.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  app.addHook("onClose", () => recentSearchesOf(platform).save());

  const routes = new Routes(app, platform);
  routes.open(getHealth, async () => {
    await platform.db.selectFrom("secrets").select("name").limit(1).execute();
    return { status: "ok" as const };
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());

  await accountRoutes(routes, platform, app);
  hotelRoutes(routes, platform);
  reservationRoutes(routes);
  requestRoutes(routes);
  noticeRoutes(routes);
  workflowRoutes(routes);
}
