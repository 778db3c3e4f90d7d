import { surcharge, type Comparison } from "@staydesk/domain/catalog/comparison";
import type { Offer } from "@staydesk/domain/catalog/schemas";
import { formatMoney } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { formatShortDate } from "@/utils/dates";
import { styles } from "./BestOffers.styles";
import { boardText } from "./OfferFilters";

interface BestOffersProps {
  group: Comparison;
  /** Names the currency, because offers in another may be cheaper. */
  oneOfSeveral: boolean;
  onPick: (offer: Offer) => void;
}

/** The two offers that most clients choose between, and what free cancellation costs. */
export function BestOffers({ group, oneOfSeveral, onPick }: BestOffersProps) {
  const { t } = useTranslation();
  const { currency, cheapest, cheapestRefundable } = group;
  const cheapestTitle = oneOfSeveral
    ? t("search.offers.cheapestIn", { currency })
    : t("search.offers.cheapest");

  function card(offer: Offer, title: string, tone: "accent" | "success") {
    const more = surcharge(offer, group);
    const freeUntil = offer === cheapestRefundable && offer.freeCancelUntil;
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
        <Column>
          <Text variant="caption" tone="muted">
            {`${offer.supplier} · ${offer.roomType} · ${boardText(offer.board)}`}
          </Text>
          <Text variant="caption" tone={freeUntil ? "success" : "muted"}>
            {freeUntil
              ? t("search.offers.freeUntil", { date: formatShortDate(freeUntil) })
              : t(offer.refundable ? "search.offers.freeEnded" : "search.offers.nonRefundable")}
          </Text>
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
