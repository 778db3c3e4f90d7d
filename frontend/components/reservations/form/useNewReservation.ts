import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/common/Toast";
import { useAction } from "@/hooks/useAction";
import { useIsInView } from "@/hooks/useIsInView";
import { usePriceCheck } from "@/hooks/usePriceCheck";
import type { Params } from "@/navigation/routes";
import { useFinish } from "@/navigation/useFinish";
import { haptics } from "@/services/haptics";
import { createBooker } from "@/stores/bookingAttempt";
import { draftFor, dropDraft, keepDraft } from "@/stores/bookingDraft";
import { showFieldErrors } from "@/utils/showFieldErrors";
import { blankForm, formOptions, type ReservationForm } from "./reservationForm";

export type Commitment = "confirm" | "hold";

export interface PickedOffer {
  params: Params<"NewReservation">;
  /** As last loaded. Its terms when the form opens are the ones that the agent picked. */
  offer: Offer;
  /** The client of the request that this is booked for. */
  client?: string;
  /** The selling price that the offer has on that request's shortlist. */
  quote?: string;
}

/** The form of a new reservation, and everything that can come of submitting it. */
export function useNewReservation({ params, offer, client, quote }: PickedOffer) {
  const { hotelId, offerId, checkIn, checkOut, rooms, adults, requestId } = params;
  const stay = { checkIn, checkOut, rooms, adults };
  const { t } = useTranslation();
  const { replaceScreen } = useFinish();
  const isInView = useIsInView();
  const [book] = useState(createBooker);
  const booking = useAction(book);
  const [commitment, setCommitment] = useState<Commitment>("confirm");
  const [earlier, setEarlier] = useState<Reservation>();

  const [draft] = useState(() => draftFor(params));
  useEffect(dropDraft, []);
  const form = useForm<ReservationForm>({
    ...formOptions,
    defaultValues: { ...(draft ?? blankForm(rooms, client)), sellingPrice: quote },
  });
  const hasTyping = form.formState.isDirty || draft !== undefined;

  // The form may have opened on a cached shortlist.
  useEffect(() => {
    if (form.getFieldState("sellingPrice").isDirty && quote) return;
    form.setValue("sellingPrice", quote);
  }, [form, quote]);

  function finish({ id, status }: Reservation) {
    haptics.success();
    showToast(t(`reservations.create.done.${status === "pending" ? "hold" : "confirm"}`));
    replaceScreen("Reservation", { id });
  }

  const price = usePriceCheck(
    offer,
    async (expected, asked: ReservationForm & { hold: boolean }) => {
      const outcome = await booking.run({
        body: { offerId, requestId, ...stay, ...expected, ...asked },
      });
      if (outcome.ok) (outcome.reply.earlier ? setEarlier : finish)(outcome.reply.reservation);
      else if (showFieldErrors(form, outcome.error)) booking.reset();
      if (!isInView() && (!outcome.ok || outcome.reply.earlier)) {
        showToast(
          t("reservations.create.unfinished", { guest: asked.guests[0]!.fullName }),
          "danger"
        );
      }
      return outcome;
    }
  );

  function commit(chosen: Commitment) {
    setCommitment(chosen);
    void form.handleSubmit((values) => price.submit({ ...values, hold: chosen === "hold" }))();
  }

  function showOtherOffers() {
    if (hasTyping) keepDraft(params, form.getValues());
    replaceScreen("Compare", { hotelId, requestId, ...stay });
  }

  return {
    form,
    price,
    booking,
    commitment,
    commit,
    showOtherOffers,
    hasDraft: draft !== undefined,
    hasTyping,
    earlier,
    dismissEarlier: () => setEarlier(undefined),
  };
}

export type NewReservationFlow = ReturnType<typeof useNewReservation>;
