import { getQuote, getShortlist } from "@staydesk/domain/workflow/endpoints";
import { MAX_OPTIONS } from "@staydesk/domain/workflow/shortlist";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Text } from "@/components/common/Text";
import { ActionError } from "@/components/connection/ActionError";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { ShortlistTools } from "@/components/workflow/shortlist/ShortlistTools";
import { SideBySide } from "@/components/workflow/shortlist/SideBySide";
import { useDownload } from "@/hooks/useDownload";
import { useIsWide } from "@/hooks/useIsWide";
import { useOnline } from "@/hooks/useOnline";
import { LIGHT_POLLING, useQuery } from "@/hooks/useQuery";
import { openScreen, useParams } from "@/navigation/navigate";
import { isBrowser } from "@/services/platform";
import { formatTime } from "@/utils/dates";

export function ShortlistScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const wide = useIsWide();
  const params = { id: useParams("Shortlist").id };
  const query = useQuery(getShortlist, { params }, LIGHT_POLLING);
  const quoting = useDownload(getQuote);
  const { data } = query;

  // The screen must show the prices that the quote carries.
  const share = () => Promise.all([quoting.run({ params }), query.refresh()]);
  const shareButton = data?.options.some((option) => option.current) && (
    <Button
      weight="filled"
      size={wide ? "sm" : "lg"}
      icon={isBrowser ? "download-outline" : "share-outline"}
      label={t(isBrowser ? "workflow.shortlist.download" : "workflow.shortlist.share")}
      busy={quoting.busy}
      disabled={!online}
      onPress={share}
    />
  );
  const subtitle =
    data &&
    t("workflow.shortlist.subtitle", {
      client: data.request.clientName,
      time: formatTime(data.checkedAt),
    });

  return (
    <Screen
      title={t("workflow.shortlist.title")}
      subtitle={subtitle}
      actions={wide && shareButton}
      footer={!wide && shareButton}
      pull={query}
    >
      <ActionError error={quoting.error} onRetry={share} />
      <QueryView query={query}>
        {(shortlist) =>
          shortlist.options.length > 0 ? (
            <>
              <ShortlistTools shortlist={shortlist} />
              <SideBySide shortlist={shortlist} />
              <Text variant="small" tone="muted">
                {t("workflow.shortlist.shareHelp")}
              </Text>
            </>
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title={t("workflow.shortlist.empty")}
              message={t("workflow.shortlist.emptyHelp", { max: MAX_OPTIONS })}
              action={{
                label: t("workflow.findHotels"),
                icon: "search-outline",
                onPress: () => openScreen("Search", { requestId: params.id }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
