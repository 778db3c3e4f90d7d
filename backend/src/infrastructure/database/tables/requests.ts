import type { Instant } from "@staydesk/domain/common/dates";
import type { Visibility } from "@staydesk/domain/common/fields";
import type { NoticeKind } from "@staydesk/domain/notices/schemas";
import type { QueueView } from "@staydesk/domain/requests/queue";
import type { Priority, RequestStatus } from "@staydesk/domain/requests/rules";
import type { RequestEventKind } from "@staydesk/domain/requests/schemas";
import type { CompanyRow, Flag } from "./columns";

export interface RequestRow extends CompanyRow {
  id: string;
  number: number;
  createdBy: string;
  assigneeId: string | null;
  visibility: Visibility;
  status: RequestStatus;
  priority: Priority;
  /** The main one of its links. */
  reservationId: string | null;
  clientName: string;
  /** The client's name, folded. */
  clientKey: string;
  clientContact: string;
  subject: string;
  description: string;
  searchText: string;
  followUpAt: Instant | null;
  overdue: Flag;
  urgency: number;
  /** The latest time that it was resolved, or closed without being resolved. Null while active. */
  resolvedAt: Instant | null;
  secondsToResolve: number | null;
  /** When the system next acts: it falls overdue, or closes. */
  dueAt: Instant | null;
  version: number;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface RequestTables {
  requests: RequestRow;
  requestLinks: CompanyRow & { requestId: string; reservationId: string };
  requestComments: CompanyRow & {
    id: string;
    requestId: string;
    /** Rises with arrival, which an id made by the client need not. */
    position: string;
    authorId: string;
    body: string;
    createdAt: Instant;
  };
  requestEvents: CompanyRow & {
    id: string;
    requestId: string;
    kind: RequestEventKind;
    value: string | null;
    /** Whoever may not see this reservation is not shown the event. */
    reservationId: string | null;
    byUser: string | null;
    at: Instant;
  };
  requestTallies: CompanyRow & { audience: string; view: QueueView; total: number };
  notices: CompanyRow & {
    id: string;
    userId: string;
    cause: string;
    kind: NoticeKind;
    /** A request or a reservation, by kind. */
    subjectId: string;
    byUser: string | null;
    detail: string | null;
    unread: Flag;
    at: Instant;
  };
}
