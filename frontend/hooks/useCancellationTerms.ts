import { cancellationOutcome } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useState } from "react";
import type { ApiError } from "@/api/errors";
import { useHotelToday } from "./useHotelToday";

/** What cancelling would do now. If the server's last refusal named a charge, its clock wins. */
export function useCancellationTerms(reservation: Reservation, refusal?: ApiError) {
  const outcome = cancellationOutcome(reservation, useHotelToday(reservation.hotel));
  const [chargeNamed, setChargeNamed] = useState(false);
  if (refusal?.code === "charge_not_accepted" && !chargeNamed) setChargeNamed(true);

  return {
    outcome,
    possible: outcome === "free" || outcome === "charged",
    charged: outcome === "charged" || (outcome === "free" && chargeNamed),
  };
}
