import { editReservation } from "@staydesk/domain/reservations/endpoints";
import { inRoomOrder } from "@staydesk/domain/reservations/guests";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/common/Toast";
import { useMutation } from "@/hooks/useMutation";
import { useSeen } from "@/hooks/useSeen";
import { useFinish } from "@/navigation/useFinish";
import { showFieldErrors } from "@/utils/showFieldErrors";
import { formOptions, type ReservationForm } from "../form/reservationForm";

const formOf = ({
  guests,
  clientReference,
  notes,
  visibility,
  sellingPrice,
}: Reservation): ReservationForm => ({
  guests: inRoomOrder(guests),
  clientReference,
  notes,
  visibility,
  sellingPrice,
});

function differences(
  typed: ReservationForm,
  saved: Record<string, unknown>
): Partial<ReservationForm> {
  return Object.fromEntries(
    Object.entries(typed).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(saved[field])
    )
  );
}

/** Edits the version that the user opened. Only a refused save moves the form on to a newer one. */
export function useAmendment(latest: Reservation, onConflict: () => void) {
  const { t } = useTranslation();
  const { finishScreen } = useFinish();
  const edit = useMutation(editReservation);
  const { seen: base, catchUp } = useSeen(latest);
  const [unsaved, setUnsaved] = useState<Partial<ReservationForm>>();

  const form = useForm<ReservationForm>({ ...formOptions, values: formOf(base) });

  async function send(typed: ReservationForm, onSaved: () => void) {
    const { id, version } = base;
    const changes = differences(typed, formOf(base));
    if (Object.keys(changes).length === 0) return onSaved();

    const outcome = await edit.run({ params: { id }, body: { version, ...changes } });
    if (outcome.ok) {
      showToast(t("reservations.amend.saved"));
      onSaved();
    } else if (outcome.error.code === "version_conflict") {
      setUnsaved(changes);
      catchUp();
      onConflict();
    } else if (showFieldErrors(form, outcome.error)) {
      edit.reset();
    }
  }

  const saveThen = (next: () => void) => void form.handleSubmit((typed) => send(typed, next))();

  function restore() {
    form.reset({ ...form.getValues(), ...unsaved }, { keepDefaultValues: true });
    setUnsaved(undefined);
  }

  return {
    form,
    save: () => saveThen(finishScreen),
    saveThen,
    busy: edit.busy,
    error: edit.error?.code === "version_conflict" ? undefined : edit.error,
    unsaved,
    restore,
  };
}
