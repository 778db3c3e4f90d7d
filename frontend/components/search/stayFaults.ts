import { CHECK_IN_PASSED, checkOutFault, type StayDates } from "@staydesk/domain/catalog/stay";
import { deviceToday } from "@/utils/dates";

/** What is wrong with the dates, going by the device's today. */
export const stayFaults = (dates: StayDates) => ({
  checkIn: dates.checkIn < deviceToday() ? CHECK_IN_PASSED : undefined,
  checkOut: checkOutFault(dates),
});

export const hasValidDates = (dates: StayDates) => !Object.values(stayFaults(dates)).some(Boolean);
