import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { notFound } from "@staydesk/domain/refusal";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import type { Platform } from "#core/platform";
import manifest from "../../package.json" with { type: "json" };
import { api } from "./api";
import { sendError } from "./http/errors";
import { securityHeaders } from "./http/securityHeaders";
import { serveWebApp } from "./http/webApp";

const MAX_BODY_BYTES = 64 * 1024;

/** Many HTTP clients label a POST as JSON even when it has no body. */
function acceptEmptyJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined))
  );
}

/** The API under `/api` and, given the folder of its export, the web app at `/`. */
export async function createServer(platform: Platform, webAppRoot?: string) {
  const app = Fastify({
    loggerInstance: platform.log as FastifyBaseLogger,
    trustProxy: platform.settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    frameworkErrors: sendError,
  });
  app.decorateRequest("caller");
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  acceptEmptyJson(app);

  await app.register(helmet, securityHeaders(platform.settings));
  await app.register(cookie);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Staydesk", version: manifest.version },
      servers: [{ url: "/api" }],
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
  });
  await app.register(api, { prefix: "/api", platform });
  if (webAppRoot) await serveWebApp(app, webAppRoot);
  return app;
}
