import { formatMoney, toAmount, unitsOf } from "@staydesk/domain/common/money";

/** Which way a price went, and by how much: `EUR 30.00`. Undefined if it stayed. */
export function priceMove(from: string, to: string, currency: string) {
  const rise = unitsOf(to, currency) - unitsOf(from, currency);
  if (rise === 0) return undefined;
  return {
    direction: rise > 0 ? "up" : "down",
    difference: formatMoney(toAmount(Math.abs(rise), currency), currency),
  } as const;
}
