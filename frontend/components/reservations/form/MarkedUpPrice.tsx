import { toBasisPoints, withMarkup } from "@staydesk/domain/common/markup";
import { formatMoney, toAmount, unitsOf } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { useMe } from "@/hooks/useMe";
import { Fact } from "../Fact";

/** What the client will pay, where the company adds a markup of its own. */
export function MarkedUpPrice({ total, currency }: { total: string; currency: string }) {
  const { t } = useTranslation();
  const markup = useMe().company.defaultMarkup;
  const basisPoints = toBasisPoints(markup);
  if (basisPoints === 0) return null;
  const selling = toAmount(withMarkup(unitsOf(total, currency), basisPoints), currency);
  return (
    <Fact icon="pricetag-outline">
      {t("reservations.create.markedUp", { markup, price: formatMoney(selling, currency) })}
    </Fact>
  );
}
