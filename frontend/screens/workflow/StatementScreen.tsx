import { exportStatement, getStatement } from "@staydesk/domain/workflow/endpoints";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Row } from "@/components/common/Flex";
import { IconButton } from "@/components/common/IconButton";
import { Select } from "@/components/common/Select";
import { ActionError } from "@/components/connection/ActionError";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { CurrencyFigures } from "@/components/workflow/statement/CurrencyFigures";
import { MonthStepper } from "@/components/workflow/statement/MonthStepper";
import { useDownload } from "@/hooks/useDownload";
import { useIsWide } from "@/hooks/useIsWide";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { useQuery } from "@/hooks/useQuery";
import { useParams, useSetParams } from "@/navigation/navigate";
import { deviceToday, formatMonth } from "@/utils/dates";
import { monthOf } from "@/utils/months";

export function StatementScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const { user } = useMe();
  const { month = monthOf(deviceToday()), currency } = useParams("Statement");
  const setParams = useSetParams("Statement");
  const query = useQuery(getStatement, { params: { month } });
  const exporting = useDownload(exportStatement);

  const Action = useIsWide() ? Button : IconButton;
  const currencies = query.data?.currencies ?? [];
  const shown = currencies.find((figures) => figures.currency === currency) ?? currencies[0];
  const download = () => exporting.run({ params: { month } });

  return (
    <Screen
      title={t("workflow.statement.title")}
      subtitle={t(`workflow.statement.covers.${user.role}`)}
      pull={query}
      actions={
        <Action
          icon="download-outline"
          label={t("reservations.list.export")}
          disabled={!online || !shown || exporting.busy}
          onPress={download}
        />
      }
    >
      <ActionError error={exporting.error} onRetry={download} />
      <Row wrap justify="space-between">
        <MonthStepper month={month} onChange={(next) => setParams({ month: next })} />
        {currencies.length > 1 && (
          <Select
            chip
            label={t("workflow.statement.currency")}
            options={currencies.map(({ currency: code }) => ({ value: code, label: code }))}
            value={shown?.currency}
            onChange={(next) => setParams({ currency: next })}
          />
        )}
      </Row>
      <QueryView query={query}>
        {() =>
          shown ? (
            <CurrencyFigures statement={shown} />
          ) : (
            <EmptyState
              icon="bar-chart-outline"
              title={t("workflow.statement.empty", { month: formatMonth(month) })}
              message={t("workflow.statement.emptyHelp")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
