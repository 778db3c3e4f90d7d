import type { ResultSort } from "@staydesk/domain/catalog/endpoints";
import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { PagedList, type PagedListProps } from "@/components/common/PagedList";
import { Pill } from "@/components/common/Pill";
import { Stars } from "@/components/common/Stars";
import type { TableColumn } from "@/components/common/Table";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { placeText } from "@/utils/stayText";
import { AdvisoryBadge } from "./Advisory";
import { CurrencyTags, LowestPrice } from "./HotelCells";
import { STARS_COLUMN, styles } from "./ResultList.styles";

interface ResultListProps extends Omit<
  PagedListProps<HotelResult, ResultSort>,
  "label" | "card" | "table"
> {
  stay: Stay;
  sort: ResultSort;
  onSort: (sort: ResultSort) => void;
}

export function ResultList({ stay, sort, onSort, ...list }: ResultListProps) {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const suppliers = (hotel: HotelResult) => t("search.suppliers", { count: hotel.supplierCount });
  const advisory = (hotel: HotelResult) =>
    hotel.advisory && <AdvisoryBadge advisory={hotel.advisory} />;
  const place = (hotel: HotelResult) => (
    <Text variant="small" tone="muted">
      {placeText(hotel)}
    </Text>
  );

  const columns: TableColumn<HotelResult, ResultSort>[] = [
    {
      title: t("search.results.hotel"),
      sort: "name",
      flex: desk ? 2 : 2.6,
      cell: (hotel) => (
        <>
          <Text variant="strong">{hotel.name}</Text>
          {place(hotel)}
          {!desk && (
            <Row wrap gap="xs" style={styles.folded}>
              <Pill label={suppliers(hotel)} />
              {advisory(hotel)}
              <CurrencyTags hotel={hotel} />
            </Row>
          )}
        </>
      ),
    },
    {
      title: t("search.form.stars"),
      sort: "stars",
      width: STARS_COLUMN,
      cell: ({ stars }) => <Stars count={stars} />,
    },
    { title: t("search.results.advisory"), minor: true, flex: 1.3, cell: advisory },
    { title: t("search.results.suppliers"), minor: true, flex: 0.9, cell: suppliers },
    {
      title: t("search.results.currency"),
      minor: true,
      flex: 1.5,
      cell: (hotel) => <CurrencyTags hotel={hotel} />,
    },
    {
      title: t("search.results.lowest"),
      sort: "price",
      flex: 1.5,
      right: true,
      cell: (hotel) => <LowestPrice hotel={hotel} stay={stay} />,
    },
  ];

  const card = (hotel: HotelResult) => (
    <>
      <Row wrap align="flex-start" justify="flex-end">
        <Column gap="xxs" style={styles.name}>
          <Text variant="strong">{hotel.name}</Text>
          <Row wrap style={styles.tight}>
            <Stars count={hotel.stars} />
            {advisory(hotel)}
          </Row>
        </Column>
        <LowestPrice hotel={hotel} stay={stay} />
      </Row>
      <Row wrap justify="space-between" style={styles.tight}>
        {place(hotel)}
        <Text variant="label" tone="accent">
          {suppliers(hotel)}
        </Text>
      </Row>
      <CurrencyTags hotel={hotel} />
    </>
  );

  return (
    <PagedList
      label={t("search.results.label")}
      card={card}
      table={{ columns, sort, descending: sort === "stars", onSort }}
      {...list}
    />
  );
}
