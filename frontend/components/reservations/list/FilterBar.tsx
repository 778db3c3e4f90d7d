import { reservationStatuses } from "@staydesk/domain/reservations/rules";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/common/Chip";
import { Column, Row } from "@/components/common/Flex";
import { SearchBox } from "@/components/common/SearchBox";
import { Segmented } from "@/components/common/Segmented";
import { Select } from "@/components/common/Select";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { CheckInFilter } from "./CheckInFilter";
import { isFiltered, NO_FILTERS, type FilterProps, type Filters } from "./filters";

export function FilterBar({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const Bar = desk ? Row : Column;

  return (
    <Bar gap="sm">
      <Column fill={desk}>
        <SearchBox
          label={t("reservations.list.search")}
          placeholder={t("reservations.list.searchPlaceholder")}
          value={filters.q ?? ""}
          onChange={(text) => onChange({ q: text || undefined })}
        />
      </Column>
      <ChipRow>
        <Segmented<Filters["scope"]>
          label={t("reservations.list.scope.label")}
          options={[
            { value: undefined, label: t("reservations.list.scope.company") },
            { value: "mine", label: t("reservations.list.scope.mine") },
          ]}
          value={filters.scope === "mine" ? "mine" : undefined}
          onChange={(scope) => onChange({ scope })}
        />
        <Select
          chip
          label={t("reservations.field.status")}
          options={[
            { value: undefined, label: t("reservations.list.anyStatus") },
            ...reservationStatuses.map((value) => ({
              value,
              label: t(`reservations.status.${value}`),
            })),
          ]}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
        <CheckInFilter filters={filters} onChange={onChange} />
        {!desk && (
          <Chip
            icon="swap-vertical"
            label={t("reservations.list.byCheckIn")}
            selected={filters.sort === "checkIn"}
            onPress={() => onChange({ sort: filters.sort === "checkIn" ? undefined : "checkIn" })}
          />
        )}
        {isFiltered(filters) && (
          <Chip icon="close" label={t("common.clear")} onPress={() => onChange(NO_FILTERS)} />
        )}
      </ChipRow>
    </Bar>
  );
}
