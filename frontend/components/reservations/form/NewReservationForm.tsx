import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import type { Hotel, Offer } from "@staydesk/domain/catalog/schemas";
import { dayIn, HOUR } from "@staydesk/domain/common/dates";
import { HOLD_LENGTH } from "@staydesk/domain/reservations/holds";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Divider } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { ActionError } from "@/components/connection/ActionError";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { Screen } from "@/components/layout/Screen";
import { useIsWide } from "@/hooks/useIsWide";
import { useNow } from "@/hooks/useNow";
import type { Params } from "@/navigation/routes";
import { isBrowser } from "@/services/platform";
import { width } from "@/theme/tokens";
import { Panes } from "../Panes";
import { PriceChangedDialog } from "../PriceChangedDialog";
import { EarlierBookingDialog, UnavailableDialog } from "./BookingDialogs";
import { ConfirmBar } from "./ConfirmBar";
import { GuestFields } from "./GuestFields";
import { MarkedUpPrice } from "./MarkedUpPrice";
import { OfferSummary } from "./OfferSummary";
import { RecordFields } from "./RecordFields";
import { useNewReservation } from "./useNewReservation";

interface NewReservationFormProps {
  params: Params<"NewReservation">;
  hotel: Hotel;
  /** As last loaded. Its terms when the form opens are the ones that the agent picked. */
  offer: Offer;
  /** The client of the request that this is booked for. */
  client?: string;
}

export function NewReservationForm({ params, hotel, offer, client }: NewReservationFormProps) {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const today = dayIn(hotel.timezone, useNow());
  const { form, price, booking, commitment, commit, showOtherOffers, ...flow } = useNewReservation(
    params,
    offer,
    client
  );
  const { currency, total } = offer;
  const holdable = cancelsFree(offer, today);
  const isQuoted = params.sellingPrice !== undefined;
  const refusal = booking.error?.code;

  const confirmBar = (
    <Column gap="sm">
      {refusal !== "price_changed" && refusal !== "unavailable" && (
        <ActionError error={booking.error} onRetry={() => commit(commitment)} />
      )}
      <ConfirmBar
        total={total}
        currency={currency}
        pickedAt={price.agreed.total === total ? undefined : price.agreed.total}
        holdable={holdable}
        holdFirst={params.hold ?? false}
        busyWith={booking.busy ? commitment : undefined}
        onCommit={commit}
      />
    </Column>
  );
  const holdHint = holdable && (
    <Text variant="caption" tone="muted">
      {t("reservations.create.holdHint", { hours: HOLD_LENGTH / HOUR })}
    </Text>
  );
  const summary = (
    <OfferSummary
      hotel={hotel}
      offer={offer}
      stay={params}
      today={today}
      action={
        <Button
          weight="bare"
          size="sm"
          label={t("reservations.create.changeOffer")}
          onPress={showOtherOffers}
        />
      }
    >
      {!isQuoted && <MarkedUpPrice total={total} currency={currency} />}
      {desk && (
        <>
          <Divider />
          {confirmBar}
          {holdHint}
        </>
      )}
    </OfferSummary>
  );

  return (
    <Screen
      title={t("reservations.create.title")}
      subtitle={client && t("reservations.create.forClient", { client })}
      footer={!desk && confirmBar}
    >
      <Panes asideFirst aside={summary}>
        {flow.hasDraft && <Notice message={t("reservations.create.guestsKept")} />}
        <GuestFields
          control={form.control}
          party={params}
          autoFocus={isBrowser && desk}
          // A stray Enter must not book what costs money to undo.
          onSubmit={
            isBrowser && holdable ? () => commit(params.hold ? "hold" : "confirm") : undefined
          }
        />
        <RecordFields
          control={form.control}
          currency={currency}
          show={{ clientReference: true, notes: true, visibility: true, sellingPrice: isQuoted }}
        />
        {!desk && holdHint}
      </Panes>
      {price.change && (
        <PriceChangedDialog
          change={price.change}
          currency={currency}
          busy={booking.busy}
          quoted={form.getValues("sellingPrice")}
        />
      )}
      {refusal === "unavailable" && (
        <UnavailableDialog onOtherOffers={showOtherOffers} onClose={booking.reset} />
      )}
      {flow.earlier && (
        <EarlierBookingDialog reservation={flow.earlier} onClose={flow.dismissEarlier} />
      )}
      <LeaveGuard when={form.formState.isDirty} />
    </Screen>
  );
}
