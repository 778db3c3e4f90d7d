import type { Search } from "@staydesk/domain/catalog/endpoints";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { RecentSearches } from "@/components/search/RecentSearches";
import { SearchCard } from "@/components/search/SearchCard";
import { SearchButton } from "@/components/search/SearchForm";
import { blankSearch, useSearchForm } from "@/components/search/useSearchForm";
import { ForClientStrip } from "@/components/workflow/ForClientStrip";
import { useIsWide } from "@/hooks/useIsWide";
import { openScreen, useParams, useSetParams } from "@/navigation/navigate";

export function SearchScreen() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { requestId } = useParams("Search");
  const setParams = useSetParams("Search");
  const showResults = (search: Search) => openScreen("Results", { ...search, requestId });
  const form = useSearchForm(blankSearch(), showResults);

  return (
    <Screen
      title={t("search.title")}
      subtitle={t("search.subtitle")}
      footer={!wide && <SearchButton form={form} />}
    >
      {requestId && (
        <ForClientStrip
          requestId={requestId}
          onDismiss={() => setParams({ requestId: undefined })}
        />
      )}
      <SearchCard form={form} />
      {form.values.destination === "" && <RecentSearches onPick={showResults} />}
    </Screen>
  );
}
