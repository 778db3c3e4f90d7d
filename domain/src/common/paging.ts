import { z } from "zod";
import { queryNumber, wholeNumber } from "./fields";

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: queryNumber(wholeNumber(1, MAX_PAGE_SIZE)).default(PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
