import { createReadStream } from "node:fs";
import { SECOND } from "@staydesk/domain/common/dates";
import { paragraphs } from "@staydesk/domain/common/fields";
import { z } from "zod";

export const MAX_SOURCE_BYTES = 1024 * 1024;
const TIMEOUT = 10 * SECOND;

const advisoryList = z
  .array(
    z.object({
      countryCode: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^[A-Z]{2}$/, "Use a two-letter country code"),
      score: z.number().min(0).max(5),
      message: paragraphs(2000),
    })
  )
  .refine(
    (list) => new Set(list.map((it) => it.countryCode)).size === list.length,
    "A country is listed twice"
  );

async function open(source: string, signal: AbortSignal): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//i.test(source)) return createReadStream(source, { signal });
  // fetch would refuse this too, but with the password in its message, which is logged.
  if (new URL(source).username) throw new Error("Its address must not hold a user name");
  const response = await fetch(source, { signal, headers: { accept: "application/json" } });
  if (response.ok && response.body) return response.body;
  await response.body?.cancel();
  throw new Error(`It answered ${response.status}`);
}

/** Reads the operator's file or URL. All of it must be valid: half a list would mislead. */
export async function fetchAdvisories(source: string, timeout = TIMEOUT) {
  const chunks = [];
  let size = 0;
  for await (const chunk of await open(source, AbortSignal.timeout(timeout))) {
    size += chunk.length;
    if (size > MAX_SOURCE_BYTES) throw new Error("It is larger than 1 MB");
    chunks.push(chunk);
  }
  const text = new TextDecoder("utf-8", { fatal: true }).decode(Buffer.concat(chunks));
  const { data, error } = advisoryList.safeParse(JSON.parse(text));
  if (error) throw new Error(z.prettifyError(new z.ZodError(error.issues.slice(0, 3))));
  return data;
}
