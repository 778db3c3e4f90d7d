import type { Search } from "@staydesk/domain/catalog/endpoints";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { useIsWide } from "@/hooks/useIsWide";
import { SearchCard } from "./SearchCard";
import { SearchButton, SearchForm } from "./SearchForm";
import { useSearchForm } from "./useSearchForm";

interface SearchEditorProps {
  search: Search;
  onSearch: (search: Search) => void;
  onClose: () => void;
}

/** Changes a search without leaving its results: a sheet when narrow, and a card above them when wide. */
export function SearchEditor({ search, onSearch, onClose }: SearchEditorProps) {
  const { t } = useTranslation();
  const form = useSearchForm(search, onSearch);
  if (useIsWide()) return <SearchCard form={form} onCancel={onClose} />;
  return (
    <Dialog
      title={t("search.results.edit")}
      onClose={onClose}
      actions={<SearchButton form={form} />}
    >
      <SearchForm form={form} />
    </Dialog>
  );
}
