import type { RefusalTable } from "../common/refusals";
import { MAX_HOLDS } from "./holds";

export const reservationRefusals = {
  price_changed: { status: 409, message: "Price changed" },
  unavailable: { status: 409, message: "No longer available" },
  charge_not_accepted: { status: 409, message: "Cancelling this reservation has a charge" },
  too_late: { status: 409, message: "A reservation cannot be cancelled after check-in day" },
  not_holdable: { status: 409, message: "Only an offer that still cancels free can be held" },
  too_many_holds: { status: 409, message: `A company can have ${MAX_HOLDS} holds at once` },
  not_started: { status: 409, message: "A no-show can be noted once the stay has begun" },
} as const satisfies RefusalTable;
