import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { Column, Row } from "@/components/common/Flex";
import { Menu } from "@/components/common/Menu";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { RefreshFailure } from "@/components/connection/RefreshFailure";
import { Screen } from "@/components/layout/Screen";
import { LinkedRequestsCard } from "@/components/requests/LinkedRequestsCard";
import { useIsWide } from "@/hooks/useIsWide";
import type { Query } from "@/hooks/useQuery";
import { refusalText } from "@/i18n/i18n";
import { width } from "@/theme/tokens";
import { formatDateRange } from "@/utils/dates";
import { joined } from "@/utils/stayText";
import { Fact } from "../Fact";
import { Panes } from "../Panes";
import { PriceChangedDialog } from "../PriceChangedDialog";
import { ActionBar } from "./ActionBar";
import { CancelDialog } from "./CancelDialog";
import { GuestsCard } from "./GuestsCard";
import { HistoryCard } from "./HistoryCard";
import { PriceCard } from "./PriceCard";
import { RecordCard } from "./RecordCard";
import { ReservationNotices } from "./ReservationNotices";
import { StatusLine } from "./StatusLine";
import { StayCard } from "./StayCard";
import { useReservationActions } from "./useReservationActions";
import { useReservationCalls } from "./useReservationCalls";

interface ReservationViewProps {
  reservation: Reservation;
  query: Query<Reservation>;
}

export function ReservationView({ reservation, query }: ReservationViewProps) {
  const { hotel, leadGuest, checkIn, checkOut, currency } = reservation;
  const wide = useIsWide();
  const desk = useIsWide(width.desk);
  const [cancelling, setCancelling] = useState(false);
  const calls = useReservationCalls(reservation);
  const actions = useReservationActions(reservation, calls, () => setCancelling(true));
  const hasButtons = actions.buttons.length > 0;

  const price = <PriceCard reservation={reservation} />;
  const buttons = <ActionBar buttons={actions.buttons} />;
  const obstacles = (
    <>
      <ActionError {...calls.failure} />
      {actions.tooLateToCancel && (
        <Fact icon="information-circle-outline" text={refusalText("too_late")} />
      )}
      {hasButtons && <OfflineHint />}
    </>
  );

  return (
    <Screen
      title={hotel.name}
      subtitle={joined(leadGuest, formatDateRange(checkIn, checkOut))}
      pull={query}
      actions={<Menu items={actions.menu} />}
      footer={
        !wide &&
        hasButtons && (
          <>
            {obstacles}
            {buttons}
          </>
        )
      }
    >
      <RefreshFailure query={query} />
      <Column gap="md">
        {desk ? (
          <Row wrap justify="space-between">
            <StatusLine reservation={reservation} />
            {buttons}
          </Row>
        ) : (
          <StatusLine withTotal reservation={reservation} />
        )}
        {wide && !desk && hasButtons && buttons}
        {wide && obstacles}
        <ReservationNotices reservation={reservation} />
        <Panes
          aside={
            <>
              {desk && price}
              <LinkedRequestsCard reservation={reservation} />
              <HistoryCard history={reservation.history} />
            </>
          }
        >
          <StayCard reservation={reservation} />
          <GuestsCard reservation={reservation} />
          {!desk && price}
          <RecordCard reservation={reservation} />
        </Panes>
      </Column>
      {cancelling && (
        <CancelDialog reservation={reservation} onClose={() => setCancelling(false)} />
      )}
      {calls.priceChange && (
        <PriceChangedDialog
          change={calls.priceChange}
          currency={currency}
          busy={calls.isBusy("confirm")}
          quoted={reservation.quoted}
        />
      )}
    </Screen>
  );
}
