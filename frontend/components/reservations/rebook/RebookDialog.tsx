import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { StayDates } from "@staydesk/domain/catalog/stay";
import { formatMoney } from "@staydesk/domain/common/money";
import { rebookReservation } from "@staydesk/domain/reservations/endpoints";
import { canManage, keepsQuote } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Text } from "@/components/common/Text";
import { showToast } from "@/components/common/Toast";
import { Checkbox } from "@/components/common/Toggle";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useMe } from "@/hooks/useMe";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { usePriceCheck } from "@/hooks/usePriceCheck";
import { useSeen } from "@/hooks/useSeen";
import { useFinish } from "@/navigation/useFinish";
import { haptics } from "@/services/haptics";
import { ChargeConsent } from "../ChargeConsent";
import { PriceChangedDialog } from "../PriceChangedDialog";
import { markedUp } from "../sellingPrice";
import { RebookComparison } from "./RebookComparison";

interface RebookDialogProps {
  reservation: Reservation;
  offer: Offer;
  dates: StayDates;
  onClose: () => void;
}

export function RebookDialog({ reservation, offer, dates, onClose }: RebookDialogProps) {
  const { id, hotelId, sellingPrice, currency } = reservation;
  const { t } = useTranslation();
  const { replaceScreen } = useFinish();
  const { user, company } = useMe();
  const online = useOnline();
  const rebook = useMutation(rebookReservation);
  const { charged } = useCancellationTerms(reservation, rebook.error);
  const [acceptCharge, setAcceptCharge] = useState(false);
  const [keepPrice, setKeepPrice] = useState(false);
  const { seen, catchUp } = useSeen(reservation);
  const context = seen.status === "pending" ? "hold" : undefined;

  const price = usePriceCheck(offer, async (expected) => {
    const choices = { acceptCharge, sellingPrice: keepPrice ? sellingPrice : undefined };
    const body = { version: seen.version, offerId: offer.id, ...dates, ...expected, ...choices };
    const outcome = await rebook.run({ params: { id }, body });
    if (outcome.ok) {
      haptics.success();
      showToast(t("reservations.detail.rebookedTo", { number: outcome.reply.number }));
      replaceScreen("Reservation", { id: outcome.reply.id });
    } else if (outcome.error.code === "version_conflict") {
      catchUp();
    }
    return outcome;
  });
  const submit = () => price.submit();

  const replacement = { ...offer, ...dates, hotelId, ...price.agreed };
  const quoteStands = keepsQuote(reservation, replacement);
  const usualPrice = quoteStands ? sellingPrice : markedUp(replacement, company.defaultMarkup);
  const mayKeepPrice =
    canManage(user, reservation) && offer.currency === currency && usualPrice !== sellingPrice;

  if (price.change) {
    return (
      <PriceChangedDialog
        change={{ ...price.change, decline: onClose }}
        currency={offer.currency}
        busy={rebook.busy}
        quoted={quoteStands || keepPrice}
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
        replacement={{ ...replacement, sellingPrice: keepPrice ? sellingPrice : usualPrice }}
        charged={charged}
      />
      {mayKeepPrice && (
        <Checkbox
          label={t("reservations.rebook.keepPrice", { price: formatMoney(sellingPrice, currency) })}
          value={keepPrice}
          onChange={setKeepPrice}
        />
      )}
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
