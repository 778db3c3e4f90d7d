import { formatAmount, formatMoney, unitsOf } from "@staydesk/domain/common/money";
import type { CurrencyStatement, StatementLine } from "@staydesk/domain/workflow/statement";
import { useTranslation } from "react-i18next";
import { BarChart } from "@/components/common/BarChart";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { IconTile } from "@/components/common/IconTile";
import { SummaryCard } from "@/components/common/SummaryCard";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { useMe } from "@/hooks/useMe";
import { width } from "@/theme/tokens";
import { Breakdown } from "./Breakdown";
import { styles } from "./CurrencyFigures.styles";

const totals = [
  { figure: "selling", icon: "pricetag-outline", tone: "accent" },
  { figure: "net", icon: "business-outline", tone: "info" },
  { figure: "margin", icon: "trending-up-outline", tone: "success" },
  { figure: "charges", icon: "close-circle-outline", tone: "warning" },
] as const;

/** The tables below the charts list everyone. */
const MAX_BARS = 8;

interface ChartProps {
  figure: "margin" | "net";
  lines: StatementLine[];
  currency: string;
}

function Chart({ figure, lines, currency }: ChartProps) {
  const { t } = useTranslation();
  const title = t(`workflow.statement.charts.${figure}`);
  const bars = lines.map((line) => ({
    label: line.name,
    value: unitsOf(line[figure], currency),
    text: formatMoney(line[figure], currency),
    tone: totals.find((total) => total.figure === figure)?.tone,
  }));
  return (
    <Card title={title} style={styles.chart}>
      <BarChart label={title} bars={bars.sort((a, b) => b.value - a.value).slice(0, MAX_BARS)} />
    </Card>
  );
}

/** Long amounts fit four cards only on a desk. */
function Totals({ statement }: { statement: CurrencyStatement }) {
  const { t } = useTranslation();
  const { currency } = statement;
  return useIsWide(width.desk) ? (
    <Row gap="md" align="stretch">
      {totals.map(({ figure, ...look }) => (
        <SummaryCard
          key={figure}
          {...look}
          figure={formatAmount(statement[figure])}
          caption={`${t(`workflow.statement.totals.${figure}`)}, ${currency}`}
        />
      ))}
    </Row>
  ) : (
    <Card>
      {totals.map(({ figure, ...look }) => (
        <Row key={figure} gap="md">
          <IconTile {...look} />
          <Row fill wrap justify="space-between" gap="xxs">
            <Text variant="small" tone="muted">
              {t(`workflow.statement.totals.${figure}`)}
            </Text>
            <Text variant="strong" tabular>
              {formatMoney(statement[figure], currency)}
            </Text>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

export function CurrencyFigures({ statement }: { statement: CurrencyStatement }) {
  const { currency, byAgent, bySupplier } = statement;
  const isCompanyWide = useMe().user.role === "admin";
  return (
    <>
      <Totals statement={statement} />
      <Row wrap gap="md" align="stretch">
        {byAgent.length > 1 && <Chart figure="margin" lines={byAgent} currency={currency} />}
        <Chart figure="net" lines={bySupplier} currency={currency} />
      </Row>
      {isCompanyWide && <Breakdown by="agent" lines={byAgent} />}
      <Breakdown by="supplier" lines={bySupplier} />
    </>
  );
}
