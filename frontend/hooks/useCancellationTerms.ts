import { dayIn } from "@staydesk/domain/common/dates";
import { cancellationOutcome } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import type { ApiError } from "@/api/errors";
import { useNow } from "./useNow";

/** What cancelling would do now. If the server's last refusal named a charge, its clock wins. */
export function useCancellationTerms(reservation: Reservation, refusal?: ApiError) {
  const today = dayIn(reservation.hotel.timezone, useNow());
  const [chargeNamed, setChargeNamed] = useState(false);
  if (refusal?.code === "charge_not_accepted" && !chargeNamed) setChargeNamed(true);

  const outcome = cancellationOutcome(reservation, today);
  return {
    outcome,
    possible: outcome === "free" || outcome === "charged",
    charged: outcome === "charged" || (outcome === "free" && chargeNamed),
  };
}
