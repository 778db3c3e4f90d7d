import { surcharge, type Comparison } from "@staydesk/domain/catalog/comparison";
import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { formatMoney } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { styles } from "./BestOffers.styles";
import { OfferTerms } from "./OfferTerms";

interface BestOffersProps {
  group: Comparison;
  today: CalendarDate;
  /** Names the currency, because offers in another may be cheaper. */
  oneOfSeveral: boolean;
  onPick: (offer: Offer) => void;
}

/** The two offers that most clients choose between, and what free cancellation costs. */
export function BestOffers({ group, today, oneOfSeveral, onPick }: BestOffersProps) {
  const { t } = useTranslation();
  const { currency, cheapest, cheapestRefundable } = group;
  const cheapestTitle = oneOfSeveral
    ? t("search.offers.cheapestIn", { currency })
    : t("search.offers.cheapest");

  function card(offer: Offer, title: string, tone: "accent" | "success") {
    const more = surcharge(offer, group);
    return (
      <Card onPress={() => onPick(offer)} style={styles.card}>
        <Row justify="space-between" gap="xxs">
          <Text variant="tag" tone={tone}>
            {title}
          </Text>
          <Icon name="chevron-forward" size="xs" />
        </Row>
        <Row wrap align="baseline" style={styles.figures}>
          <Text variant="subheading" tabular>
            {formatMoney(offer.total, currency)}
          </Text>
          {more !== undefined && (
            <Text variant="caption" tone="muted">
              {t("search.offers.moreThanCheapest", { price: formatMoney(more, currency) })}
            </Text>
          )}
        </Row>
        <Column gap="xxs">
          <Text variant="label">{offer.supplier}</Text>
          <OfferTerms offer={offer} today={today} />
        </Column>
      </Card>
    );
  }

  return (
    <Row wrap align="stretch">
      {card(cheapest, cheapestTitle, "accent")}
      {cheapestRefundable &&
        cheapestRefundable !== cheapest &&
        card(cheapestRefundable, t("search.offers.cheapestRefundable"), "success")}
    </Row>
  );
}
