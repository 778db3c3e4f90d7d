import { compareOffers } from "@staydesk/domain/catalog/comparison";
import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { formatAmount } from "@staydesk/domain/common/money";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { Table, type TableColumn } from "@/components/common/Table";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { boardText, nightlyText } from "@/utils/stayText";
import { OfferMarks, OfferTotal, RoomsLeft, SelectOfferButton } from "./OfferCells";
import { orderedRows, type OfferOrder, type OfferRow } from "./offerOrder";
import { CancellationTerms, OfferTerms } from "./OfferTerms";

interface OfferListProps {
  offers: Offer[];
  rooms: number;
  /** The hotel's day. */
  today: CalendarDate;
  onPick: (offer: Offer) => void;
  /** Another control for each offer, beside Select. */
  extra?: (offer: Offer) => ReactNode;
}

type OfferColumn = TableColumn<OfferRow, OfferOrder["sort"]>;

/** A sortable table: a column for each term on a desk, three on a tablet and two on a phone. */
export function OfferList({ offers, rooms, today, onPick, extra }: OfferListProps) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const desk = useIsWide(width.desk);
  const [order, setOrder] = useState<OfferOrder>({ sort: "total", descending: false });

  const Controls = desk ? Row : Column;
  const controls = ({ offer }: OfferRow) => (
    <Controls gap="sm">
      {extra?.(offer)}
      <SelectOfferButton offer={offer} onPress={() => onPick(offer)} />
    </Controls>
  );
  const terms = ({ offer }: OfferRow) => (
    <>
      <OfferTerms offer={offer} today={today} />
      <RoomsLeft offer={offer} />
    </>
  );

  const supplier: OfferColumn = {
    title: t("search.offers.supplier"),
    sort: "supplier",
    flex: desk ? 1.5 : 1,
    cell: (row) => (
      <Column gap="xs">
        <Text variant="strong">{row.offer.supplier}</Text>
        <OfferMarks {...row} />
        {!wide && terms(row)}
      </Column>
    ),
  };
  const room = { title: t("search.offers.roomType"), sort: "roomType", flex: 1.2 } as const;
  const total = { title: t("search.offers.total"), sort: "total", right: true } as const;
  const priceAndControls = (row: OfferRow) => (
    <Column gap="sm" align="flex-end">
      <Column align="flex-end">
        <OfferTotal {...row} />
        <Text variant="caption" tone="muted" tabular align="right">
          {nightlyText(row.offer.nightlyRate, rooms)}
        </Text>
      </Column>
      {controls(row)}
    </Column>
  );

  const fewColumns: OfferColumn[] = [
    supplier,
    ...(wide ? [{ ...room, cell: terms }] : []),
    { ...total, fit: !wide, cell: priceAndControls },
  ].map((column) => ({ ...column, top: true }));

  const allColumns: OfferColumn[] = [
    supplier,
    {
      ...room,
      cell: ({ offer }) => (
        <>
          <Text>{offer.roomType}</Text>
          <RoomsLeft offer={offer} />
        </>
      ),
    },
    { title: t("search.offers.board"), sort: "board", cell: ({ offer }) => boardText(offer.board) },
    {
      title: t("search.offers.cancellation"),
      sort: "cancellation",
      flex: 2,
      cell: ({ offer }) => <CancellationTerms offer={offer} today={today} />,
    },
    {
      title: t("search.offers.nightlyRate"),
      right: true,
      flex: 0.9,
      cell: ({ offer }) => formatAmount(offer.nightlyRate),
    },
    { ...total, flex: 1.2, cell: (row) => <OfferTotal {...row} /> },
    { title: t("search.offers.action"), right: true, width: extra ? 204 : 80, cell: controls },
  ];

  return (
    <Table
      label={t("search.offers.label")}
      items={orderedRows(compareOffers(offers, today), order)}
      keyOf={({ offer }) => offer.id}
      columns={desk ? allColumns : fewColumns}
      {...order}
      onSort={(sort) => setOrder({ sort, descending: sort === order.sort && !order.descending })}
      onPress={({ offer }) => onPick(offer)}
      hasControls
    />
  );
}
