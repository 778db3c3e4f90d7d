import { formatMoney } from "@staydesk/domain/common/money";
import { getShortlist } from "@staydesk/domain/workflow/endpoints";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { ListRow } from "@/components/common/ListRow";
import { Text } from "@/components/common/Text";
import { LIGHT_POLLING, useQuery } from "@/hooks/useQuery";
import { openScreen } from "@/navigation/navigate";
import { formatDateRange } from "@/utils/dates";
import { joined } from "@/utils/stayText";
import { OptionStatePill } from "./shortlist/OptionStatePill";

interface ShortlistSummaryProps {
  requestId: string;
  /** A closed request takes no more offers. */
  closed?: boolean;
}

/** A request's way into Search, and the offers that it has brought back. */
export function ShortlistSummary({ requestId, closed }: ShortlistSummaryProps) {
  const { t } = useTranslation();
  const params = { id: requestId };
  const options = useQuery(getShortlist, { params }, LIGHT_POLLING).data?.options ?? [];
  if (closed && options.length === 0) return null;

  const findHotels = !closed && (
    <Button
      size="sm"
      tone="accent"
      icon="search-outline"
      label={t("workflow.findHotels")}
      onPress={() => openScreen("Search", { requestId })}
    />
  );
  return (
    <Card flush title={t("workflow.shortlist.title")} action={findHotels}>
      {options.map((option) => (
        <ListRow
          key={option.id}
          title={option.hotel.name}
          detail={joined(formatDateRange(option.checkIn, option.checkOut), option.roomType)}
          trailing={
            <Column gap="xxs" align="flex-end">
              <Text variant="label" tabular>
                {formatMoney(option.sellingPrice, option.currency)}
              </Text>
              <OptionStatePill option={option} />
            </Column>
          }
          onPress={() => openScreen("Shortlist", params)}
        />
      ))}
    </Card>
  );
}
