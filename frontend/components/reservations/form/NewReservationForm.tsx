import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import type { Hotel } from "@staydesk/domain/catalog/schemas";
import { HOUR } from "@staydesk/domain/common/dates";
import { HOLD_LENGTH } from "@staydesk/domain/reservations/holds";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Divider } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { Screen } from "@/components/layout/Screen";
import { useHotelToday } from "@/hooks/useHotelToday";
import { useIsWide } from "@/hooks/useIsWide";
import { isBrowser } from "@/services/platform";
import { width } from "@/theme/tokens";
import { OfferSummary } from "../OfferSummary";
import { Panes } from "../Panes";
import { BookingDialogs } from "./BookingDialogs";
import { ConfirmBar } from "./ConfirmBar";
import { GuestFields } from "./GuestFields";
import { RecordFields } from "./RecordFields";
import { SellingPriceFact } from "./SellingPriceFact";
import { useNewReservation, type PickedOffer } from "./useNewReservation";

interface NewReservationFormProps extends PickedOffer {
  hotel: Hotel;
  /** The booking number under which the request already has this offer. */
  bookedAs?: string;
}

export function NewReservationForm({ hotel, bookedAs, ...picked }: NewReservationFormProps) {
  const { params, offer, client, quote } = picked;
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const flow = useNewReservation(picked);
  const mainButton = useRef<View>(null);
  const holdable = cancelsFree(offer, useHotelToday(hotel));
  const main = holdable && params.hold ? "hold" : "confirm";

  // A stray Enter must not book what costs money to undo, so it only moves to the button.
  const pressEnter = () => (holdable ? flow.commit(main) : mainButton.current?.focus());
  const onSubmit = isBrowser ? pressEnter : undefined;

  const confirmBar = (
    <ConfirmBar flow={flow} offer={offer} main={main} holdable={holdable} mainRef={mainButton} />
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
      fact={<SellingPriceFact offer={offer} quote={quote} />}
      action={
        <Button
          weight="bare"
          size="sm"
          label={t("reservations.create.changeOffer")}
          onPress={flow.showOtherOffers}
        />
      }
    >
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
      subtitle={client && t("workflow.forClient", { client })}
      footer={!desk && confirmBar}
    >
      <Panes asideFirst aside={summary}>
        {!!bookedAs && (
          <Notice
            tone="warning"
            message={t("reservations.create.alreadyBooked", { number: bookedAs })}
          />
        )}
        {flow.hasDraft && <Notice message={t("reservations.create.guestsKept")} />}
        <GuestFields
          control={flow.form.control}
          party={params}
          client={client}
          autoFocus={isBrowser && desk}
          onSubmit={onSubmit}
        />
        <RecordFields
          control={flow.form.control}
          net={offer}
          show={{ clientReference: true, notes: true, visibility: true, sellingPrice: !!quote }}
          onSubmit={onSubmit}
        />
        {!desk && holdHint}
      </Panes>
      <BookingDialogs flow={flow} currency={offer.currency} />
      <LeaveGuard when={flow.hasTyping || flow.booking.busy} />
    </Screen>
  );
}
