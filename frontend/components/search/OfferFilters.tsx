import { boards, type Board } from "@staydesk/domain/catalog/schemas";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/common/Chip";
import { Select } from "@/components/common/Select";
import { boardText } from "@/utils/stayText";

export interface OfferFilter {
  refundable?: boolean;
  board?: Board;
}

export const NO_OFFER_FILTER: OfferFilter = { refundable: undefined, board: undefined };

interface OfferFiltersProps {
  filter: OfferFilter;
  onChange: (changes: OfferFilter) => void;
}

/** Two chips, for a `ChipRow`. */
export function OfferFilters({ filter, onChange }: OfferFiltersProps) {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        label={t("search.filters.refundable")}
        selected={filter.refundable === true}
        onPress={() => onChange({ refundable: filter.refundable ? undefined : true })}
      />
      <Select
        chip
        label={t("search.filters.board")}
        value={filter.board}
        onChange={(board) => onChange({ board })}
        options={[
          { value: undefined, label: t("search.filters.anyBoard") },
          ...boards.map((board) => ({ value: board, label: boardText(board) })),
        ]}
      />
    </>
  );
}
