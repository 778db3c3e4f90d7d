import type { Board } from "@staydesk/domain/catalog/schemas";
import type { CalendarDate, Instant } from "@staydesk/domain/common/dates";
import type { MinorUnits } from "@staydesk/domain/common/money";
import type { Generated } from "kysely";
import type { CompanyRow, Flag } from "./columns";

export interface CatalogPlatformTables {
  hotels: {
    id: string;
    /** The operator's own key. */
    code: string;
    name: string;
    city: string;
    countryCode: string;
    stars: number;
    address: string;
    /** A JSON array. */
    amenities: string;
    timezone: string;
    /** Stamps the last change to the hotel, its offers or its stock. Only `lockHotel` sets it. */
    version: number;
    /** When its reservations were last checked for price drops. `lockHotel` clears it. */
    checkedAt: Instant | null;
  };
  offers: {
    /** Four bytes in each of millions of nights, where `id` would take 36. */
    key: Generated<number>;
    id: string;
    hotelId: string;
    supplier: string;
    roomType: string;
    board: Board;
    refundable: Flag;
    currency: string;
  };
  nightlyRates: {
    offerKey: number;
    /** A day number. */
    night: number;
    rate: MinorUnits;
    /** What the supplier gave us, apart from what we sold, so that a load cannot undo a sale. */
    granted: number;
    sold: number;
    maxAdults: number;
    freeCancelDays: number;
    /** Milliseconds since 1970. */
    updatedAt: number;
  };
  advisories: {
    countryCode: string;
    /** A decimal from 0 to 5. */
    score: string;
    message: string;
    fetchedAt: Instant;
  };
}

export interface SearchQueryRow extends CompanyRow {
  id: string;
  userId: string;
  destination: string;
  countryCode: string | null;
  hotelId: string | null;
  checkIn: CalendarDate;
  checkOut: CalendarDate;
  rooms: number;
  adults: number;
  stars: number | null;
  createdAt: Instant;
}

export interface CatalogCompanyTables {
  searchQueries: SearchQueryRow;
}
