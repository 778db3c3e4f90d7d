import { countryName } from "@staydesk/domain/accounts/countries";
import type { Party } from "@staydesk/domain/catalog/stay";
import type { CalendarDate, Instant } from "@staydesk/domain/common/dates";

const days = new Intl.DateTimeFormat("en-GB", {
  weekday: "short",
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});

/** `Wed 10 Mar 2027`. */
export const dayText = (date: CalendarDate) => days.format(new Date(date)).replace(",", "");

export const instantText = (instant: Instant) =>
  `${dayText(instant.slice(0, 10))}, ${instant.slice(11, 16)} UTC`;

export const counted = (count: number, thing: string) =>
  `${count} ${thing}${count === 1 ? "" : "s"}`;

export const partyText = ({ rooms, adults }: Party) =>
  `${counted(rooms, "room")}, ${counted(adults, "adult")}${rooms > 1 ? " each" : ""}`;

export const placeText = ({ city, countryCode }: { city: string; countryCode: string }) =>
  `${city}, ${countryName(countryCode)}`;

export const starsText = (stars: number) => "★".repeat(stars);
