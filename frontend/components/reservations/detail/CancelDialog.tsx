import { cancelReservation } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Notice } from "@/components/common/Notice";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { useSeen } from "@/hooks/useSeen";
import { formatDateRange } from "@/utils/dates";
import { joined } from "@/utils/stayText";
import { ChargeConsent } from "../ChargeConsent";

interface CancelDialogProps {
  reservation: Reservation;
  onClose: () => void;
}

/** Cancels a reservation, or releases a hold, after naming what that costs. */
export function CancelDialog({ reservation, onClose }: CancelDialogProps) {
  const { id, status, leadGuest, hotel, checkIn, checkOut } = reservation;
  const { t } = useTranslation();
  const online = useOnline();
  const cancel = useMutation(cancelReservation);
  const { outcome, possible, charged } = useCancellationTerms(reservation, cancel.error);
  const [acceptCharge, setAcceptCharge] = useState(false);
  const { seen, catchUp } = useSeen(reservation);
  const context = seen.status === "pending" ? "hold" : undefined;

  async function submit() {
    const sent = await cancel.run({
      params: { id },
      body: { version: seen.version, acceptCharge },
    });
    if (sent.ok) {
      showToast(t("reservations.cancel.done", { context }));
      onClose();
    } else if (sent.error.code === "version_conflict") {
      catchUp();
    }
  }

  return (
    <ConfirmDialog
      danger
      title={t("reservations.cancel.title", { context })}
      message={`${leadGuest}\n${joined(hotel.name, formatDateRange(checkIn, checkOut))}`}
      cancelLabel={possible ? t("reservations.cancel.keep", { context }) : t("common.done")}
      confirmLabel={t("reservations.cancel.confirm", { context })}
      onClose={onClose}
      onConfirm={submit}
      busy={cancel.busy}
      disabled={!online || !possible || (charged && !acceptCharge)}
    >
      {charged && (
        <ChargeConsent
          reservation={reservation}
          accepted={acceptCharge}
          onChange={setAcceptCharge}
        />
      )}
      {possible && !charged && (
        <Notice
          tone="success"
          title={t("reservations.cancel.free")}
          message={t("reservations.cancel.freeHelp")}
        />
      )}
      {outcome === "ended" && (
        <Notice
          title={t(`reservations.status.${status}`)}
          message={t("reservations.cancel.ended")}
        />
      )}
      <ActionError error={cancel.error} onRetry={possible ? submit : undefined} />
      <OfflineHint />
    </ConfirmDialog>
  );
}
