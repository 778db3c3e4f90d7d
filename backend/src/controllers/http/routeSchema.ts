import { IDEMPOTENCY_HEADER, type Endpoint } from "@staydesk/domain/common/endpoint";
import { idempotencyKey } from "@staydesk/domain/common/fields";
import { refusalSchema } from "@staydesk/domain/refusal";
import { z } from "zod";

const idempotencyHeaders = z.looseObject({ [IDEMPOTENCY_HEADER]: idempotencyKey.optional() });

export function successStatus({ creates, reply, file }: Endpoint) {
  if (creates) return 201;
  return reply || file ? 200 : 204;
}

function successSchema({ reply, file }: Endpoint) {
  if (file) return { description: "A download", content: { [file]: { schema: z.unknown() } } };
  return reply ?? z.undefined().describe("Done");
}

/** An endpoint as Fastify validates it and as the OpenAPI document shows it. */
export function routeSchema(endpoint: Endpoint, { signedIn }: { signedIn: boolean }) {
  const { summary, path, params, query, body, idempotent } = endpoint;
  return {
    summary,
    tags: path.split("/").slice(1, 2),
    security: signedIn ? [{ accessToken: [] }] : [],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(idempotent && { headers: idempotencyHeaders }),
    response: { [successStatus(endpoint)]: successSchema(endpoint), default: refusalSchema },
  };
}
