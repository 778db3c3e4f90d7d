import { getRequestOverview } from "@staydesk/domain/requests/endpoints";
import { useTranslation } from "react-i18next";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { OverviewFigures } from "@/components/requests/OverviewFigures";
import { useQuery } from "@/hooks/useQuery";

export function RequestOverviewScreen() {
  const { t } = useTranslation();
  const query = useQuery(getRequestOverview, {});
  return (
    <Screen
      title={t("requests.overview.title")}
      subtitle={t("requests.overview.subtitle")}
      pull={query}
    >
      <QueryView query={query}>{(overview) => <OverviewFigures overview={overview} />}</QueryView>
    </Screen>
  );
}
