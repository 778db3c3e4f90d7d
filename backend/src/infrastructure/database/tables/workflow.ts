import type { CalendarDate } from "@staydesk/domain/common/dates";
import type { BasisPoints } from "@staydesk/domain/common/markup";
import type { MinorUnits } from "@staydesk/domain/common/money";
import type { CompanyRow } from "./columns";

export interface WorkflowTables {
  /** `id` is the request's. */
  shortlists: CompanyRow & { id: string; markup: BasisPoints; version: number };
  shortlistOptions: CompanyRow & {
    id: string;
    requestId: string;
    offerId: string;
    checkIn: CalendarDate;
    checkOut: CalendarDate;
    rooms: number;
    adults: number;
    /** The terms when the option was added or last repriced. The selling price comes from these. */
    totalPrice: MinorUnits;
    freeCancelUntil: CalendarDate | null;
  };
}
