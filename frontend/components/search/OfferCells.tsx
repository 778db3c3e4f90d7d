import { surcharge } from "@staydesk/domain/catalog/comparison";
import type { Offer } from "@staydesk/domain/catalog/schemas";
import { formatAmount, formatMoney } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useMe } from "@/hooks/useMe";
import { boardText } from "@/utils/stayText";
import type { OfferRow } from "./offerOrder";

const FEW_ROOMS = 3;

/** What sets an offer apart: being the cheapest, or being in another currency. */
export function OfferMarks({ offer, group }: OfferRow) {
  const { t } = useTranslation();
  const { currency } = offer;
  const foreign = currency !== useMe().company.defaultCurrency;
  const cheapest = offer === group.cheapest;
  const cheapestRefundable = !cheapest && offer === group.cheapestRefundable;
  if (!foreign && !cheapest && !cheapestRefundable) return null;
  return (
    <Row wrap gap="xs">
      {cheapest && (
        <Pill
          tone="accent"
          label={t(foreign ? "search.offers.cheapestIn" : "search.offers.cheapest", { currency })}
        />
      )}
      {cheapestRefundable && <Pill tone="success" label={t("search.offers.cheapestRefundable")} />}
      {foreign && !cheapest && (
        <Pill tone="info" label={t("search.results.pricedIn", { currency })} />
      )}
    </Row>
  );
}

export function RoomsLeft({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  if (offer.roomsLeft > FEW_ROOMS) return null;
  return (
    <Text variant="tag" tone="warning">
      {t("search.offers.roomsLeft", { count: offer.roomsLeft })}
    </Text>
  );
}

export function OfferTotal({ offer, group }: OfferRow) {
  const { t } = useTranslation();
  const more = surcharge(offer, group);
  return (
    <Column align="flex-end">
      <Text variant="price" tabular align="right">
        {formatMoney(offer.total, offer.currency)}
      </Text>
      {more !== undefined && (
        <Text variant="caption" tone="muted" tabular>
          {t("search.offers.more", { amount: formatAmount(more) })}
        </Text>
      )}
    </Column>
  );
}

export function SelectOfferButton({ offer, onPress }: { offer: Offer; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      size="sm"
      tone="accent"
      label={t("search.offers.select")}
      aria-label={t("search.offers.selectNamed", {
        supplier: offer.supplier,
        roomType: offer.roomType,
        board: boardText(offer.board),
        total: formatMoney(offer.total, offer.currency),
      })}
      onPress={onPress}
    />
  );
}
