import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import { invalidField } from "@staydesk/domain/refusal";
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from "kysely";
import { z } from "zod";

type Position = (string | number)[];

/** An order that ends in a unique column, so that a page can resume exactly where one stopped. */
export interface Order<Column extends string, Row> {
  columns: Column[];
  direction: "asc" | "desc";
  /** What a cursor may hold for each column. Cursors come back from clients. */
  position: z.ZodType<Position>;
  positionOf(row: Row): Position;
}

export const encodeCursor = (position: Position): string =>
  Buffer.from(JSON.stringify(position)).toString("base64url");

export function decodeCursor<Decoded>(cursor: string, position: z.ZodType<Decoded>): Decoded {
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidField("cursor", "This cursor does not belong to this list");
  }
}

export const newestFirst = <Column extends string>(id: Column): Order<Column, { id: string }> => ({
  columns: [id],
  direction: "desc",
  position: z.tuple([z.uuid()]),
  positionOf: (row) => [row.id],
});

/** A deep page costs the same as the first: it seeks past the cursor instead of counting rows. */
export async function fetchPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  order: Order<StringReference<Tables, From>, NoInfer<Row>>,
  { cursor, limit }: PageQuery
): Promise<Page<Row>> {
  let ordered = order.columns.reduce((it, column) => it.orderBy(column, order.direction), query);
  if (cursor) {
    const columns = sql.join(order.columns.map((column) => sql.ref(column)));
    const beyond = order.direction === "asc" ? sql`>` : sql`<`;
    const position = sql.join(decodeCursor(cursor, order.position));
    ordered = ordered.where(sql<SqlBool>`(${columns}) ${beyond} (${position})`);
  }
  const rows = (await ordered.limit(sql.lit(limit + 1)).execute()) as Row[];
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? encodeCursor(order.positionOf(last)) : null };
}
