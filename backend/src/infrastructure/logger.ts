import type { FastifyRequest } from "fastify";
import { pino, type DestinationStream, type Logger } from "pino";

/** Messages can quote a user's input or a row, so an error is logged by kind and place alone. */
function describeError(error: Error & { code?: string }) {
  const frames = error.stack?.replace(error.message, "").match(/(?<=^\s+at ).+/gm);
  return { type: error.name, code: error.code, frames };
}

/** The route's pattern stands in for the URL, whose query holds names. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
});

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError, req: describeRequest } }, destination);
