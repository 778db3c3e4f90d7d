import type { Search } from "@staydesk/domain/catalog/endpoints";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { ClientInMind } from "@/components/search/ClientInMind";
import { RecentSearches } from "@/components/search/RecentSearches";
import { SearchCard } from "@/components/search/SearchCard";
import { SearchButton } from "@/components/search/SearchForm";
import { blankSearch, useSearchForm } from "@/components/search/useSearchForm";
import { useIsWide } from "@/hooks/useIsWide";
import { openScreen, useParams } from "@/navigation/navigate";
import { dropDraft } from "@/stores/bookingDraft";

export function SearchScreen() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { requestId } = useParams("Search");
  const form = useSearchForm(blankSearch(), showResults);

  function showResults(search: Search) {
    dropDraft();
    openScreen("Results", { ...search, requestId });
  }

  return (
    <Screen
      title={t("search.title")}
      subtitle={t("search.subtitle")}
      footer={!wide && <SearchButton form={form} />}
    >
      <ClientInMind requestId={requestId} />
      <SearchCard form={form} />
      {form.values.destination === "" && <RecentSearches onPick={showResults} />}
    </Screen>
  );
}
