import { formatMoney } from "@staydesk/domain/common/money";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import type { TFunction } from "i18next";
import { Column } from "@/components/common/Flex";
import type { TableColumn } from "@/components/common/Table";
import { formatDateRange, formatShortDate } from "@/utils/dates";
import { ReservationStatusPill } from "../ReservationStatusPill";
import { joined, nightsText } from "../stayText";
import { RowFlag } from "./RowFlag";
import { TwoLines } from "./TwoLines";

export const reservationColumns = (
  t: TFunction,
  showDeadline: boolean
): TableColumn<ReservationSummary, ReservationFilters["sort"]>[] => [
  {
    title: t("reservations.field.guest"),
    flex: 5,
    cell: (row) => (
      <TwoLines
        variant="strong"
        main={row.leadGuest}
        detail={joined(row.number, row.clientReference)}
      />
    ),
  },
  {
    title: t("reservations.field.hotel"),
    flex: 6,
    cell: ({ hotel, supplier }) => (
      <TwoLines main={hotel.name} detail={joined(hotel.city, supplier)} />
    ),
  },
  {
    title: t("reservations.detail.stay"),
    flex: 5,
    sort: "checkIn",
    cell: (row) => (
      <TwoLines
        main={formatDateRange(row.checkIn, row.checkOut)}
        detail={joined(nightsText(row), t("common.rooms", { count: row.rooms }))}
      />
    ),
  },
  {
    title: t("reservations.field.created"),
    flex: 3,
    sort: "newest",
    cell: (row) => <TwoLines main={formatShortDate(row.createdAt)} detail={row.ownerName} />,
  },
  {
    title: t("reservations.field.status"),
    flex: 4,
    cell: (row) => (
      <Column gap="xxs">
        <ReservationStatusPill status={row.status} />
        <RowFlag row={row} showDeadline={showDeadline} />
      </Column>
    ),
  },
  {
    title: t("reservations.field.net"),
    flex: 4,
    right: true,
    cell: ({ totalPrice, currency, status, refundable }) => (
      <TwoLines
        tabular
        variant="strong"
        align="right"
        tone={status === "cancelled" ? "muted" : undefined}
        main={formatMoney(totalPrice, currency)}
        detail={t(refundable ? "reservations.refundable" : "reservations.nonRefundable")}
      />
    ),
  },
];
