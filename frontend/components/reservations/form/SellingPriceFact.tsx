import type { Offer } from "@staydesk/domain/catalog/schemas";
import { formatMoney } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { useMe } from "@/hooks/useMe";
import { Fact } from "../Fact";
import { markedUp } from "../sellingPrice";

/** What the client was quoted or, where the company adds a markup of its own, will pay. */
export function SellingPriceFact({ offer, quote }: { offer: Offer; quote?: string }) {
  const { t } = useTranslation();
  const markup = useMe().company.defaultMarkup;
  const selling = quote ?? markedUp(offer, markup);
  if (!quote && selling === offer.total) return null;
  const price = formatMoney(selling, offer.currency);
  return (
    <Fact
      icon="pricetag-outline"
      text={t(`reservations.create.${quote ? "quoted" : "markedUp"}`, { markup, price })}
    />
  );
}
