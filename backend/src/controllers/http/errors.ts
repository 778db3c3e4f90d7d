import { Refusal } from "@staydesk/domain/refusal";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isOutage } from "#infrastructure/database/dialects";

function faultsByField({ validation = [], validationContext = "body" }: FastifyError) {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = "Not valid" } of validation) {
    fields[instancePath.slice(1).replaceAll("/", ".") || validationContext] ??= message;
  }
  return fields;
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal("invalid_input", { fields: faultsByField(error) });
  if (error.statusCode === 413) return new Refusal("too_large");
  if (error.statusCode && error.statusCode < 500) {
    const part = error.code?.startsWith("FST_ERR_CTP") ? "body" : "url";
    return new Refusal("invalid_input", { fields: { [part]: error.message } });
  }
  return isOutage(error)
    ? new Refusal("service_unavailable", { retryAfter: 5 })
    : new Refusal("internal_error");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error, req: request }, refusal.code);
  if (refusal.details.retryAfter) reply.header("retry-after", refusal.details.retryAfter);
  return reply.code(refusal.status).type("application/json").send(refusal.toJSON());
}
