import { byLongestFreeCancellation, type Comparison } from "@staydesk/domain/catalog/comparison";
import { boards, type Offer } from "@staydesk/domain/catalog/schemas";

/** An offer, beside the others in its currency. */
export interface OfferRow {
  offer: Offer;
  group: Comparison;
}

const orders = {
  supplier: (a, b) => a.supplier.localeCompare(b.supplier),
  roomType: (a, b) => a.roomType.localeCompare(b.roomType),
  board: (a, b) => boards.indexOf(a.board) - boards.indexOf(b.board),
  cancellation: byLongestFreeCancellation,
} satisfies Record<string, (a: Offer, b: Offer) => number>;

export interface OfferOrder {
  sort: keyof typeof orders | "total";
  descending: boolean;
}

/** Totals are ordered inside each currency, and any other order keeps the cheapest first at a tie. */
export function orderedRows(groups: Comparison[], { sort, descending }: OfferOrder): OfferRow[] {
  const rows = groups.flatMap((group) => {
    const inGroup = group.offers.map((offer) => ({ offer, group }));
    return sort === "total" && descending ? inGroup.reverse() : inGroup;
  });
  if (sort === "total") return rows;
  return rows.sort((a, b) => orders[sort](a.offer, b.offer) * (descending ? -1 : 1));
}
