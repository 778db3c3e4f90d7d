import type { Board } from "@staydesk/domain/catalog/schemas";
import type { CalendarDate, Instant } from "@staydesk/domain/common/dates";
import type { Visibility } from "@staydesk/domain/common/fields";
import type { BasisPoints } from "@staydesk/domain/common/markup";
import type { MinorUnits } from "@staydesk/domain/common/money";
import type { ReservationStatus } from "@staydesk/domain/reservations/rules";
import type { CompanyRow, Flag } from "./columns";

export interface ReservationRow extends CompanyRow {
  id: string;
  number: string;
  createdBy: string;
  ownerId: string;
  visibility: Visibility;
  status: ReservationStatus;
  hotelId: string;
  offerId: string;
  supplier: string;
  roomType: string;
  board: Board;
  /** Null if the offer was not refundable. */
  freeCancelUntil: CalendarDate | null;
  /** The end of that day at the hotel. */
  freeCancelEndsAt: Instant | null;
  checkIn: CalendarDate;
  /** The end of check-in day at the hotel. */
  checkInEndsAt: Instant;
  checkOut: CalendarDate;
  rooms: number;
  adults: number;
  currency: string;
  /** A JSON array of minor units, per room, frozen when booked. */
  nightlyRates: string;
  totalPrice: MinorUnits;
  sellingPrice: MinorUnits;
  /** Null once the selling price was set by hand or by a quote: it then stays if the net moves. */
  markup: BasisPoints | null;
  cancellationCharge: MinorUnits | null;
  noShow: Flag;
  leadGuest: string;
  clientReference: string;
  searchText: string;
  notes: string;
  rebookedFrom: string | null;
  rebookedTo: string | null;
  /** When the system next acts: a hold's expiry or a stay's completion. Null once ended. */
  dueAt: Instant | null;
  /** When to warn the owner of a hold's expiry or the end of free cancellation. Null once done. */
  remindAt: Instant | null;
  /** A `PriceDrop` as JSON. It holds only while the hotel has a `checkedAt`. */
  priceDrop: string | null;
  version: number;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface ReservationTables {
  reservations: ReservationRow;
  guests: CompanyRow & {
    id: string;
    reservationId: string;
    roomIndex: number;
    fullName: string;
    isLead: Flag;
  };
}
