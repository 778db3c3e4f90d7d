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
import { deviceToday } from "@/utils/dates";
import { OfferMarks, OfferTotal, RoomsLeft, SelectOfferButton } from "./OfferCells";
import { boardText } from "@/utils/stayText";
import { orderedRows, type OfferOrder, type OfferRow } from "./offerOrder";
import { CancellationTerms, OfferTerms } from "./OfferTerms";

interface OfferListProps {
  offers: Offer[];
  onPick: (offer: Offer) => void;
  /** The hotel's today, where its zone is known. */
  today?: CalendarDate;
  /** Another control for each offer, beside Select. */
  extra?: (offer: Offer) => ReactNode;
  /** Keeps to two columns on a desk too. */
  compact?: boolean;
}

type Columns = TableColumn<OfferRow, OfferOrder["sort"]>[];

/** A sortable table of offers: a column for each term on a desk, and two columns anywhere else. */
export function OfferList({
  offers,
  onPick,
  today = deviceToday(),
  extra,
  compact,
}: OfferListProps) {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk) && !compact;
  const [order, setOrder] = useState<OfferOrder>({ sort: "total", descending: false });

  const Controls = desk ? Row : Column;
  const controls = ({ offer }: OfferRow) => (
    <Controls gap="sm">
      {extra?.(offer)}
      <SelectOfferButton offer={offer} onPress={() => onPick(offer)} />
    </Controls>
  );
  const supplier = (row: OfferRow) => (
    <>
      <Text variant="strong">{row.offer.supplier}</Text>
      <OfferMarks {...row} />
    </>
  );

  const twoColumns: Columns = [
    {
      title: t("search.offers.supplier"),
      sort: "supplier",
      cell: (row) => (
        <Column gap="xs">
          {supplier(row)}
          <OfferTerms offer={row.offer} today={today} />
          <RoomsLeft offer={row.offer} />
        </Column>
      ),
    },
    {
      title: t("search.offers.total"),
      sort: "total",
      right: true,
      fit: true,
      cell: (row) => (
        <Column gap="sm" align="flex-end">
          <Column align="flex-end">
            <OfferTotal {...row} />
            <Text variant="caption" tone="muted" tabular>
              {t("search.perNight", { price: formatAmount(row.offer.nightlyRate) })}
            </Text>
          </Column>
          {controls(row)}
        </Column>
      ),
    },
  ];

  const allColumns: Columns = [
    { title: t("search.offers.supplier"), sort: "supplier", flex: 1.4, cell: supplier },
    {
      title: t("search.offers.roomType"),
      sort: "roomType",
      flex: 1.3,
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
      flex: 1.4,
      cell: ({ offer }) => <CancellationTerms offer={offer} today={today} />,
    },
    {
      title: t("search.offers.nightlyRate"),
      right: true,
      flex: 0.8,
      cell: ({ offer }) => formatAmount(offer.nightlyRate),
    },
    {
      title: t("search.offers.total"),
      sort: "total",
      right: true,
      flex: 1.2,
      cell: (row) => <OfferTotal {...row} />,
    },
    { title: t("search.offers.action"), right: true, width: extra ? 204 : 80, cell: controls },
  ];

  return (
    <Table
      label={t("search.offers.label")}
      items={orderedRows(compareOffers(offers, today), order)}
      keyOf={({ offer }) => offer.id}
      columns={desk ? allColumns : twoColumns}
      {...order}
      onSort={(sort) => setOrder({ sort, descending: sort === order.sort && !order.descending })}
      onPress={({ offer }) => onPick(offer)}
      hasControls
    />
  );
}
