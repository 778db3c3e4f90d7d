import type { getOpenWork } from "@staydesk/domain/accounts/userEndpoints";
import type { ReplyOf } from "@staydesk/domain/common/endpoint";
import { i18n } from "@/i18n/i18n";

/** `2 upcoming reservations, 1 open request`, or nothing if there is nothing to hand over. */
export const describeWork = (work: ReplyOf<typeof getOpenWork>) =>
  (["reservations", "requests"] as const)
    .filter((kind) => work[kind] > 0)
    .map((kind) => i18n.t(`accounts.work.${kind}`, { count: work[kind] }))
    .join(", ");
