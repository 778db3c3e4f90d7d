import { z } from "zod";
import { accountRefusals } from "./accounts/refusals";
import { commonRefusals } from "./common/refusals";
import { requestRefusals } from "./requests/refusals";
import { reservationRefusals } from "./reservations/refusals";
import { workflowRefusals } from "./workflow/refusals";

export const refusals = {
  ...commonRefusals,
  ...accountRefusals,
  ...reservationRefusals,
  ...requestRefusals,
  ...workflowRefusals,
};

export type RefusalCode = keyof typeof refusals;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe("invalid_input: faults by field"),
  total: z.string().optional().describe("price_changed: the total now"),
  freeCancelUntil: z.string().nullable().optional().describe("price_changed: the terms now"),
  charge: z.string().optional().describe("charge_not_accepted: what cancelling costs"),
  currency: z.string().optional(),
  retryAfter: z.number().optional().describe("Seconds to wait, as in the Retry-After header"),
});

type RefusalBody = z.output<typeof refusalSchema>;
type RefusalDetails = Omit<RefusalBody, "code" | "message">;

/** A deliberate "no": thrown by a rule, sent as the reply, and thrown again by the app's client. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {}
  ) {
    super(refusals[code].message);
    this.name = "Refusal";
  }

  get status(): number {
    return refusals[this.code].status;
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const invalidField = (field: string, message: string) =>
  new Refusal("invalid_input", { fields: { [field]: message } });

export const notFound = () => new Refusal("not_found");
