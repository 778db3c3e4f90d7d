import { formatAmount } from "@staydesk/domain/common/money";
import type { StatementLine } from "@staydesk/domain/workflow/statement";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Table, type TableColumn } from "@/components/common/Table";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { styles } from "./Breakdown.styles";

const amounts = ["net", "selling", "margin", "charges"] as const;

function LineRow({ line }: { line: StatementLine }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.line}>
      <Row justify="space-between" align="baseline">
        <Text variant="strong">{line.name}</Text>
        <Text variant="small" tone="muted">
          {t("workflow.statement.stayCount", { count: line.stays })}
        </Text>
      </Row>
      <Row wrap justify="space-between" gap="xs">
        {amounts.map((figure) => (
          <Column key={figure} style={styles.figure}>
            <Text variant="caption" tone="muted">
              {t(`workflow.statement.columns.${figure}`)}
            </Text>
            <Text variant="small" tabular>
              {formatAmount(line[figure])}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

interface BreakdownProps {
  by: "agent" | "supplier";
  lines: StatementLine[];
}

/** One currency's figures, agent by agent or supplier by supplier. */
export function Breakdown({ by, lines }: BreakdownProps) {
  const { t } = useTranslation();
  const title = t(`workflow.statement.by.${by}`);
  // No figure can be left out, and six columns of them fit only a desk.
  if (!useIsWide(width.desk)) {
    return (
      <Card flush title={title}>
        {lines.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
      </Card>
    );
  }

  const columns: TableColumn<StatementLine>[] = [
    { title: t(`workflow.statement.columns.${by}`), cell: (line) => line.name, flex: 1.6 },
    {
      title: t("workflow.statement.columns.stays"),
      cell: (line) => line.stays,
      flex: 0.6,
      right: true,
    },
    ...amounts.map((figure) => ({
      title: t(`workflow.statement.columns.${figure}`),
      cell: (line: StatementLine) => formatAmount(line[figure]),
      right: true,
    })),
  ];
  return <Table label={title} columns={columns} items={lines} keyOf={(line) => line.id} />;
}
