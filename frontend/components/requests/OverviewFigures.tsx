import { DAY, HOUR, MINUTE, SECOND } from "@staydesk/domain/common/dates";
import { OVERVIEW_DAYS, type Overview } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { BarChart } from "@/components/common/BarChart";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { SummaryCard } from "@/components/common/SummaryCard";
import { i18n } from "@/i18n/i18n";
import { openScreen } from "@/navigation/navigate";
import { styles } from "./OverviewFigures.styles";

function formatDuration(seconds: number | null) {
  if (seconds === null) return i18n.t("requests.overview.noFigure");
  const time = seconds * SECOND;
  if (time < HOUR) return i18n.t("requests.overview.minutes", { count: Math.ceil(time / MINUTE) });
  if (time < 2 * DAY) return i18n.t("requests.overview.hours", { count: Math.round(time / HOUR) });
  return i18n.t("requests.overview.days", { count: Number((time / DAY).toFixed(1)) });
}

export function OverviewFigures({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const loads = [
    ...overview.agents,
    { ...overview.unassigned, fullName: t("requests.unassigned") },
  ];
  return (
    <>
      <Row wrap align="stretch">
        <Row align="stretch" style={styles.pair}>
          <SummaryCard
            icon="chatbubbles-outline"
            figure={overview.open}
            caption={t("requests.overview.open")}
            onPress={() => openScreen("Requests", { view: "all" })}
          />
          <SummaryCard
            icon="alarm-outline"
            tone={overview.overdue > 0 ? "danger" : "neutral"}
            figure={overview.overdue}
            caption={t("requests.overview.overdue")}
            onPress={() => openScreen("Requests", { view: "overdue" })}
          />
        </Row>
        <Row align="stretch" style={styles.pair}>
          <SummaryCard
            icon="checkmark-done-outline"
            tone="success"
            figure={overview.resolved}
            caption={t("requests.overview.resolved", { days: OVERVIEW_DAYS })}
          />
          <SummaryCard
            icon="stopwatch-outline"
            tone="info"
            figure={formatDuration(overview.medianSecondsToResolve)}
            caption={t("requests.overview.median")}
          />
        </Row>
      </Row>
      <Card title={t("requests.overview.perAgent")}>
        <BarChart
          label={t("requests.overview.perAgent")}
          bars={loads.map(({ fullName, open, overdue }) => ({
            label: fullName,
            value: open,
            text: t(overdue > 0 ? "requests.overview.loadOverdue" : "requests.overview.load", {
              open,
              overdue,
            }),
            tone: overdue > 0 ? "warning" : "accent",
          }))}
        />
      </Card>
    </>
  );
}
