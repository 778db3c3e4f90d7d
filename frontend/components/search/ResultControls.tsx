import { resultSorts, type ResultSort } from "@staydesk/domain/catalog/endpoints";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { ChipRow } from "@/components/common/Chip";
import { Column, Row } from "@/components/common/Flex";
import { Segmented } from "@/components/common/Segmented";
import { Select } from "@/components/common/Select";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { OfferFilters, type OfferFilter } from "./OfferFilters";
import { STAR_MINIMUMS } from "./useSearchForm";

interface Refinements extends OfferFilter {
  stars?: number;
  sort?: ResultSort;
}

interface ResultControlsProps {
  value: Refinements;
  onChange: (changes: Refinements) => void;
  /** How many hotels were found, once that is known. */
  total: number | undefined;
  /** The rows on screen are being replaced. */
  updating: boolean;
}

export function ResultControls({ value, onChange, total, updating }: ResultControlsProps) {
  const { t } = useTranslation();
  const wide = useIsWide();

  const filters = (
    <ChipRow>
      <OfferFilters filter={value} onChange={onChange} />
      <Select
        chip
        label={t("search.form.stars")}
        value={value.stars}
        onChange={(stars) => onChange({ stars })}
        options={[
          { value: undefined, label: t("search.filters.anyStars") },
          ...STAR_MINIMUMS.map((count) => ({
            value: count,
            label: t("search.filters.starsAndUp", { count }),
          })),
        ]}
      />
    </ChipRow>
  );
  const count = (
    <Row aria-live="polite">
      <Text variant="label" tone="muted">
        {total === undefined ? "" : t("search.hotels", { count: total })}
      </Text>
      {updating && <ActivityIndicator aria-hidden size="small" />}
    </Row>
  );

  // A table sorts by its headers.
  if (wide) {
    return (
      <Row wrap justify="space-between">
        {filters}
        {count}
      </Row>
    );
  }
  return (
    <Column gap="md">
      {filters}
      <Row wrap justify="space-between">
        {count}
        <Segmented
          label={t("search.results.sort")}
          value={value.sort ?? "price"}
          onChange={(sort) => onChange({ sort })}
          options={resultSorts.map((sort) => ({
            value: sort,
            label: t(`search.results.sorts.${sort}`),
          }))}
        />
      </Row>
    </Column>
  );
}
