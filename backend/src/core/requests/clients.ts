import { foldedWords } from "@staydesk/domain/common/text";
import type { Client } from "@staydesk/domain/requests/schemas";
import type { Context } from "../context";
import { hasWordBeginning, matchingWords } from "../records/wordSearch";
import { visibleRequests } from "./visibility";

const SUGGESTIONS = 6;
const REQUESTS_CONSULTED = 200;

/** Clients of the latest requests that the user may see, whose names `typed` matches. */
export async function earlierClients(context: Context, typed: string): Promise<Client[]> {
  let query = visibleRequests(context).where(await matchingWords(context, "request", typed));
  for (const word of foldedWords(typed)) {
    query = query.where(hasWordBeginning("clientKey", word));
  }
  const requests = await query
    .select(["clientKey", "clientName", "clientContact"])
    .orderBy("id", "desc")
    .limit(REQUESTS_CONSULTED)
    .execute();

  const clients = new Map<string, Client>();
  for (const { clientKey, ...client } of requests) {
    const known = clients.get(clientKey);
    if (known) known.clientContact ||= client.clientContact;
    else clients.set(clientKey, client);
  }
  return [...clients.values()].slice(0, SUGGESTIONS);
}
