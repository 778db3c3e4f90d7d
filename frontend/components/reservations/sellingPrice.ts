import { toBasisPoints, withMarkup } from "@staydesk/domain/common/markup";
import { toAmount, unitsOf } from "@staydesk/domain/common/money";

/** What a client pays for an offer at a `markup` in percent. */
export const markedUp = (
  { total, currency }: { total: string; currency: string },
  markup: string
) => toAmount(withMarkup(unitsOf(total, currency), toBasisPoints(markup)), currency);
