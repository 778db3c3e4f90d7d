import type { resultSorts } from "@staydesk/domain/catalog/endpoints";
import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { PagedList, type PagedListProps } from "@/components/common/PagedList";
import { Stars } from "@/components/common/Stars";
import type { TableColumn } from "@/components/common/Table";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { AdvisoryBadge } from "./Advisory";
import { CurrencyTags, LowestPrice } from "./LowestPrice";
import { placeText } from "@/utils/stayText";

export type ResultSort = (typeof resultSorts)[number];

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
      flex: 2.4,
      cell: (hotel) => (
        <>
          <Text variant="strong">{hotel.name}</Text>
          <Row wrap>
            {place(hotel)}
            {!desk && <Text variant="small">{suppliers(hotel)}</Text>}
            {!desk && advisory(hotel)}
          </Row>
        </>
      ),
    },
    {
      title: t("search.form.stars"),
      sort: "stars",
      width: desk ? 110 : 72,
      cell: ({ stars }) => <Stars count={stars} />,
    },
    { title: t("search.results.advisory"), minor: true, cell: advisory },
    { title: t("search.results.suppliers"), minor: true, cell: suppliers },
    {
      title: t("search.results.lowest"),
      sort: "price",
      flex: 2,
      right: true,
      cell: (hotel) => (
        <Row wrap justify="flex-end">
          <CurrencyTags hotel={hotel} />
          <LowestPrice hotel={hotel} stay={stay} />
        </Row>
      ),
    },
  ];

  const card = (hotel: HotelResult) => (
    <>
      <Row gap="md" align="flex-start">
        <Column fill gap="xxs">
          <Text variant="strong">{hotel.name}</Text>
          <Row>
            <Stars count={hotel.stars} />
            {place(hotel)}
          </Row>
        </Column>
        <LowestPrice hotel={hotel} stay={stay} />
      </Row>
      <Row align="flex-end">
        <Row fill wrap gap="xs">
          {advisory(hotel)}
          <CurrencyTags hotel={hotel} />
        </Row>
        <Text variant="label" tone="accent">
          {suppliers(hotel)}
        </Text>
      </Row>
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
