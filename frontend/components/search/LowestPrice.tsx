import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import { nightCount, type Stay } from "@staydesk/domain/catalog/stay";
import { formatAmount, formatMoney, scale, toAmount, unitsOf } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useMe } from "@/hooks/useMe";

/** A hotel's lowest total in its leading currency, and what that is for one room and one night. */
export function LowestPrice({ hotel, stay }: { hotel: HotelResult; stay: Stay }) {
  const { t } = useTranslation();
  const [lead] = hotel.lowest;
  if (!lead) return null;
  const { total, currency } = lead;
  const roomNights = nightCount(stay) * stay.rooms;
  const price = formatAmount(toAmount(scale(unitsOf(total, currency), 1, roomNights), currency));
  return (
    <Column align="flex-end">
      <Text variant="price" tabular>
        {formatMoney(total, currency)}
      </Text>
      {roomNights > 1 && (
        <Text variant="caption" tone="muted" tabular>
          {t(stay.rooms > 1 ? "search.perRoomNight" : "search.perNight", { price })}
        </Text>
      )}
    </Column>
  );
}

/** Tags a leading price that is not in the company's currency, and the lowest in each other one. */
export function CurrencyTags({ hotel }: { hotel: HotelResult }) {
  const { t } = useTranslation();
  const { defaultCurrency } = useMe().company;
  return hotel.lowest.map(({ currency, total }, index) => {
    if (index === 0 && currency === defaultCurrency) return null;
    const label =
      index === 0
        ? t("search.results.pricedIn", { currency })
        : t("search.results.also", { price: formatMoney(total, currency) });
    return <Pill key={index} tone="info" label={label} />;
  });
}
