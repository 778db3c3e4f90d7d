import type { RefusalTable } from "../common/refusals";
import { MAX_OPTIONS } from "./shortlist";

export const workflowRefusals = {
  shortlist_full: { status: 409, message: `A shortlist holds at most ${MAX_OPTIONS} offers` },
  nothing_to_quote: { status: 409, message: "The shortlist has no offer that is still available" },
} as const satisfies RefusalTable;
