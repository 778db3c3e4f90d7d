import type { ActivityAction } from "@staydesk/domain/activity";
import type { Instant } from "@staydesk/domain/common/dates";
import type { CompanyRow } from "./columns";

export type RecordKind = "reservation" | "request";

export interface RecordTables {
  statusEvents: CompanyRow & {
    id: string;
    entityType: RecordKind;
    entityId: string;
    fromStatus: string | null;
    toStatus: string;
    /** Null for a timed change. */
    byUser: string | null;
    at: Instant;
    /** A JSON array of names. */
    changes: string;
  };
  searchWords: CompanyRow & { kind: string; word: string; recordId: string };
  idempotencyKeys: CompanyRow & {
    userId: string;
    key: string;
    fingerprint: string;
    reply: string | null;
    /** Set if the call made a reservation, which keeps the key for good. */
    reservationId: string | null;
    createdAt: Instant;
  };
  activity: CompanyRow & {
    id: string;
    /** Null for the operator, or for an attempt by someone unknown. */
    actorId: string | null;
    action: ActivityAction;
    subjectId: string | null;
    detail: string | null;
    address: string | null;
    at: Instant;
  };
}
