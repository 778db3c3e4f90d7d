import { surcharge, totalUnits, type Comparison } from "@staydesk/domain/catalog/comparison";
import { formatAmount, formatMoney } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { BarChart, type Bar } from "@/components/common/BarChart";
import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";

/** One chart per currency, of each supplier's lowest total. */
export function SupplierCharts({ groups, fill }: { groups: Comparison[]; fill: boolean }) {
  const { t } = useTranslation();
  const several = groups.length > 1;

  const barsOf = (group: Comparison) =>
    group.bySupplier.map<Bar>((offer) => {
      const more = surcharge(offer, group);
      return {
        label: offer.supplier,
        value: totalUnits(offer),
        text: formatMoney(offer.total, offer.currency),
        note: more && t("search.offers.more", { amount: formatAmount(more) }),
        tone: more ? "neutral" : "accent",
      };
    });

  return (
    <Card fill={fill} title={t("search.compare.chart")}>
      {groups.map((group) => (
        <Column key={group.currency} gap="xs">
          {several && (
            <Text variant="overline" tone="muted">
              {group.currency}
            </Text>
          )}
          <BarChart
            label={t("search.compare.chartIn", { currency: group.currency })}
            bars={barsOf(group)}
          />
        </Column>
      ))}
      <Text variant="caption" tone="muted">
        {t(several ? "search.compare.notConverted" : "search.compare.chartNote")}
      </Text>
    </Card>
  );
}
