import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { StayDates } from "@staydesk/domain/catalog/stay";
import { rebookReservation } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Text } from "@/components/common/Text";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { usePriceCheck } from "@/hooks/usePriceCheck";
import { replaceScreen } from "@/navigation/navigate";
import { haptics } from "@/services/haptics";
import { ChargeConsent } from "../ChargeConsent";
import { PriceChangedDialog } from "../PriceChangedDialog";
import { RebookComparison } from "./RebookComparison";

interface RebookDialogProps {
  reservation: Reservation;
  offer: Offer;
  dates: StayDates;
  onClose: () => void;
}

export function RebookDialog({ reservation, offer, dates, onClose }: RebookDialogProps) {
  const { id, version, status } = reservation;
  const { t } = useTranslation();
  const online = useOnline();
  const rebook = useMutation(rebookReservation);
  const { charged } = useCancellationTerms(reservation, rebook.error);
  const [acceptCharge, setAcceptCharge] = useState(false);
  const [context] = useState(status === "pending" ? ("hold" as const) : undefined);

  const price = usePriceCheck(offer, async (expected) => {
    const body = { version, acceptCharge, offerId: offer.id, ...dates, ...expected };
    const outcome = await rebook.run({ params: { id }, body });
    if (outcome.ok) {
      haptics.success();
      showToast(t("reservations.detail.rebookedTo", { number: outcome.reply.number }));
      replaceScreen("Reservation", { id: outcome.reply.id });
    }
    return outcome;
  });
  const submit = () => price.submit();

  if (price.change) {
    return (
      <PriceChangedDialog
        change={{ ...price.change, decline: onClose }}
        currency={offer.currency}
        busy={rebook.busy}
      />
    );
  }
  return (
    <ConfirmDialog
      roomy
      title={t("reservations.rebook.review", { context })}
      cancelLabel={t("reservations.rebook.keep")}
      confirmLabel={t("reservations.rebook.confirm", { context })}
      onClose={onClose}
      onConfirm={submit}
      busy={rebook.busy}
      disabled={!online || (charged && !acceptCharge)}
    >
      <ActionError error={rebook.error} onRetry={submit} />
      <RebookComparison
        reservation={reservation}
        replacement={{ ...offer, ...price.agreed, ...dates }}
        charged={charged}
      />
      {charged && (
        <ChargeConsent
          reservation={reservation}
          accepted={acceptCharge}
          onChange={setAcceptCharge}
        />
      )}
      <Text variant="small" tone="muted">
        {t("reservations.rebook.both")}
      </Text>
      <OfflineHint />
    </ConfirmDialog>
  );
}
