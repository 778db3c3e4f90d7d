import type { ResultSort } from "@staydesk/domain/catalog/endpoints";
import { byPrice, type Price } from "@staydesk/domain/catalog/ordering";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import { z } from "zod";
import { decodeCursor, encodeCursor } from "#infrastructure/database/paging";
import { firstInOrder } from "./firstInOrder";
import { byName, type ListedHotel } from "./listedHotel";

/** What places a row in the results: the price that it leads with, and its hotel. */
interface Rank extends Price {
  hotel: Pick<ListedHotel, "id" | "sortName" | "stars">;
}

type Order = (a: Rank, b: Rank) => number;

export function resultOrder(sort: ResultSort, preferredCurrency: string): Order {
  const comparePrices = byPrice(preferredCurrency);
  const name: Order = (a, b) => byName(a.hotel, b.hotel);
  const price: Order = (a, b) => comparePrices(a, b) || name(a, b);
  const stars: Order = (a, b) => b.hotel.stars - a.hotel.stars || price(a, b);
  return { name, price, stars }[sort];
}

const cursorOf = ({ currency, total, hotel }: Rank) =>
  encodeCursor([currency, total, hotel.stars, hotel.sortName, hotel.id]);

const rankInCursor = z
  .tuple([z.string(), z.number(), z.number(), z.string(), z.string()])
  .transform(([currency, total, stars, sortName, id]) => ({
    currency,
    total,
    hotel: { stars, sortName, id },
  }));

/** A cursor names the last row seen, so a hotel that sells out meanwhile shifts no other. */
export function pageInOrder<Row extends Rank>(
  rows: Row[],
  order: Order,
  { cursor, limit }: PageQuery
): Page<Row> {
  const seen = cursor && decodeCursor(cursor, rankInCursor);
  const ahead = seen ? rows.filter((row) => order(row, seen) > 0) : rows;
  const items = firstInOrder<Row>(ahead, limit, order);
  return { items, nextCursor: ahead.length > limit ? cursorOf(items.at(-1)!) : null };
}
