import { extname } from "node:path";
import fastifyStatic from "@fastify/static";
import { notFound } from "@staydesk/domain/refusal";
import type { FastifyInstance } from "fastify";

/** The exporter puts a hash of the content in these files' names. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported app from `root`. Any screen's URL gets the page, which then finds the screen. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        "cache-control",
        HASHED_FILE.test(path) ? "public, max-age=31536000, immutable" : "no-cache"
      ),
  });

  app.get<{ Params: { "*": string } }>("/*", { schema: { hide: true } }, (request, reply) => {
    const path = request.params["*"];
    if (/^api(\/|$)/.test(path) || extname(path)) throw notFound();
    return reply.sendFile("index.html");
  });
}
