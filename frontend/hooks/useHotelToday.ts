import { dayIn, type CalendarDate } from "@staydesk/domain/common/dates";
import { useNow } from "./useNow";

/** The day at a hotel, which is the one that its deadlines go by. */
export const useHotelToday = ({ timezone }: { timezone: string }): CalendarDate =>
  dayIn(timezone, useNow());
