import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";

const BATCH = 500;

/** Every row of a list, fetched a page at a time as the reader asks, so that memory stays flat. */
export async function* allRows<Row>(pageAt: (page: PageQuery) => Promise<Page<Row>>) {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await pageAt({ cursor, limit: BATCH });
    yield* items;
    cursor = nextCursor ?? undefined;
    await yieldToRequests();
  } while (cursor);
}
