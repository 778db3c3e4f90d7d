import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/common/Toast";
import { useBooking } from "@/hooks/useBooking";
import { usePriceCheck } from "@/hooks/usePriceCheck";
import { replaceScreen } from "@/navigation/navigate";
import type { Params } from "@/navigation/routes";
import { haptics } from "@/services/haptics";
import { draftFor, dropDraft, keepDraft } from "@/stores/bookingDraft";
import { showFieldErrors } from "@/utils/showFieldErrors";
import type { Commitment } from "./ConfirmBar";
import { blankForm, formOptions, type ReservationForm } from "./reservationForm";

/** The form of a new reservation, and everything that can come of submitting it. */
export function useNewReservation(
  params: Params<"NewReservation">,
  picked: Offer,
  client?: string
) {
  const { hotelId, offerId, checkIn, checkOut, rooms, adults, requestId, sellingPrice } = params;
  const stay = { checkIn, checkOut, rooms, adults };
  const { t } = useTranslation();
  const booking = useBooking();
  const [draft] = useState(() => draftFor(params));
  const [commitment, setCommitment] = useState<Commitment>("confirm");
  const [earlier, setEarlier] = useState<Reservation>();
  const form = useForm<ReservationForm>({
    ...formOptions,
    defaultValues: { ...(draft ?? blankForm(rooms, client)), sellingPrice },
  });

  function finish({ id, status }: Reservation) {
    dropDraft();
    haptics.success();
    showToast(
      t(status === "pending" ? "reservations.create.held" : "reservations.create.confirmed")
    );
    replaceScreen("Reservation", { id });
  }

  const price = usePriceCheck(
    picked,
    async (expected, asked: ReservationForm & { hold: boolean }) => {
      const outcome = await booking.run({
        body: { offerId, requestId, ...stay, ...expected, ...asked },
      });
      if (!outcome.ok) showFieldErrors(form, outcome.error);
      else if (outcome.reply.earlier) setEarlier(outcome.reply.reservation);
      else finish(outcome.reply.reservation);
      return outcome;
    }
  );

  function commit(chosen: Commitment) {
    setCommitment(chosen);
    void form.handleSubmit((values) => price.submit({ ...values, hold: chosen === "hold" }))();
  }

  function showOtherOffers() {
    const { guests, clientReference, notes, visibility } = form.getValues();
    if (form.formState.isDirty) keepDraft(params, { guests, clientReference, notes, visibility });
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
    earlier,
    dismissEarlier: () => setEarlier(undefined),
  };
}
