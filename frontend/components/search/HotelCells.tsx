import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import { nightCount, type Stay } from "@staydesk/domain/catalog/stay";
import { formatMoney, scale, toAmount, unitsOf } from "@staydesk/domain/common/money";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useMe } from "@/hooks/useMe";
import { i18n } from "@/i18n/i18n";
import { nightlyText } from "@/utils/stayText";

/** A hotel's lowest total in its leading currency, and what that is for one room and one night. */
export function LowestPrice({ hotel, stay }: { hotel: HotelResult; stay: Stay }) {
  const [lead] = hotel.lowest;
  if (!lead) return null;
  const { total, currency } = lead;
  const roomNights = nightCount(stay) * stay.rooms;
  const rate = toAmount(scale(unitsOf(total, currency), 1, roomNights), currency);
  return (
    <Column align="flex-end">
      <Text variant="price" tabular align="right">
        {formatMoney(total, currency)}
      </Text>
      {roomNights > 1 && (
        <Text variant="caption" tone="muted" tabular align="right">
          {nightlyText(rate, stay.rooms)}
        </Text>
      )}
    </Column>
  );
}

/** Tags a leading price that is not in the company's currency, and the lowest in each other one. */
export function CurrencyTags({ hotel }: { hotel: HotelResult }) {
  const { defaultCurrency } = useMe().company;
  const labels = hotel.lowest.flatMap(({ currency, total }, index) => {
    if (index > 0) return i18n.t("search.results.also", { price: formatMoney(total, currency) });
    return currency === defaultCurrency ? [] : i18n.t("search.results.pricedIn", { currency });
  });
  if (labels.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {labels.map((label, index) => (
        <Pill key={index} tone="info" label={label} />
      ))}
    </Row>
  );
}
