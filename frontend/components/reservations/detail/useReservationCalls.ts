import { confirmHold, noteNoShow } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { getCalendarFile, getVoucher } from "@staydesk/domain/workflow/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isDefinite } from "@/api/errors";
import { showToast } from "@/components/common/Toast";
import { useDownload } from "@/hooks/useDownload";
import { useMutation } from "@/hooks/useMutation";
import { usePriceCheck } from "@/hooks/usePriceCheck";
import { haptics } from "@/services/haptics";

/** What a reservation's screen asks of the server in one tap. The last to be tried shows its failure. */
export function useReservationCalls(reservation: Reservation) {
  const { id, version, noShow, totalPrice, freeCancelUntil } = reservation;
  const params = { id };
  const { t } = useTranslation();
  const voucher = useDownload(getVoucher);
  const calendar = useDownload(getCalendarFile);
  const noShowNote = useMutation(noteNoShow);
  const confirmation = useMutation(confirmHold);

  const price = usePriceCheck({ total: totalPrice, freeCancelUntil }, async (expected) => {
    const outcome = await confirmation.run({ params, body: { version, ...expected } });
    if (outcome.ok) {
      haptics.success();
      showToast(t("reservations.create.done.confirm"));
    }
    return outcome;
  });

  async function toggleNoShow() {
    const { ok } = await noShowNote.run({ params, body: { version, noShow: !noShow } });
    if (ok) showToast(t(`reservations.detail.${noShow ? "noShowUndone" : "noShowNoted"}`));
  }

  const calls = {
    voucher: { ...voucher, run: () => voucher.run({ params }) },
    calendar: { ...calendar, run: () => calendar.run({ params }) },
    noShow: { ...noShowNote, run: toggleNoShow },
    confirm: { ...confirmation, run: () => price.submit() },
  };
  type Call = keyof typeof calls;
  const [lastTried, setLastTried] = useState({ call: "voucher" as Call, version });
  const { error, run } = calls[lastTried.call];
  // Once a newer version has loaded, it shows what became of a call that had no answer.
  const isOvertaken = !isDefinite(error) && version !== lastTried.version;
  const isExplained = isOvertaken || error?.code === "price_changed";

  return {
    start(call: Call) {
      setLastTried({ call, version });
      void calls[call].run();
    },
    isBusy: (call: Call) => calls[call].busy,
    failure: { error: isExplained ? undefined : error, onRetry: run },
    priceChange: price.change,
  };
}

export type ReservationCalls = ReturnType<typeof useReservationCalls>;
