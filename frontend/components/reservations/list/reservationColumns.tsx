import { formatMoney } from "@staydesk/domain/common/money";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import type { TFunction } from "i18next";
import { Column } from "@/components/common/Flex";
import type { TableColumn } from "@/components/common/Table";
import { formatDateRange, formatShortDate } from "@/utils/dates";
import { joined, nightsText } from "@/utils/stayText";
import { ReservationStatusPill } from "../ReservationStatusPill";
import { RowFlag } from "./RowFlag";
import { TwoLines } from "./TwoLines";

/** On a tablet the hotel folds into the first column, and the status into the last. */
export function reservationColumns(
  t: TFunction,
  { desk, showDeadline }: { desk: boolean; showDeadline: boolean }
): TableColumn<ReservationSummary, ReservationFilters["sort"]>[] {
  const standing = (row: ReservationSummary) => (
    <Column gap="xxs" align={desk ? "flex-start" : "flex-end"}>
      <ReservationStatusPill status={row.status} />
      <RowFlag row={row} showDeadline={showDeadline} />
    </Column>
  );

  return [
    {
      title: t("reservations.field.guest"),
      flex: 5,
      cell: ({ leadGuest, number, clientReference, hotel }) => (
        <TwoLines
          variant="strong"
          main={leadGuest}
          detail={desk ? joined(number, clientReference) : hotel.name}
        />
      ),
    },
    {
      title: t("reservations.field.hotel"),
      flex: 6,
      minor: true,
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
          detail={joined(
            nightsText(row),
            desk ? t("common.rooms", { count: row.rooms }) : row.number
          )}
        />
      ),
    },
    {
      title: t("reservations.field.created"),
      flex: 3,
      minor: true,
      sort: "newest",
      cell: (row) => <TwoLines main={formatShortDate(row.createdAt)} detail={row.ownerName} />,
    },
    { title: t("reservations.field.status"), flex: 4, minor: true, cell: standing },
    {
      title: t("reservations.field.net"),
      flex: 4,
      right: true,
      cell: (row) => (
        <>
          <TwoLines
            tabular
            variant="strong"
            align="right"
            tone={row.status === "cancelled" ? "muted" : undefined}
            main={formatMoney(row.totalPrice, row.currency)}
            detail={
              desk && t(row.refundable ? "reservations.refundable" : "common.cancellation.never")
            }
          />
          {!desk && standing(row)}
        </>
      ),
    },
  ];
}
