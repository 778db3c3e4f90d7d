import { HOUR, plusTime, type Instant } from "../common/dates";

export const MAX_HOLDS = 50;
export const HOLD_LENGTH = 24 * HOUR;

/** A hold never outlasts free cancellation, so letting it lapse costs nothing. */
export function holdExpiry(now: Instant, freeCancelEndsAt: Instant): Instant {
  const afterFullLength = plusTime(now, HOLD_LENGTH);
  return afterFullLength < freeCancelEndsAt ? afterFullLength : freeCancelEndsAt;
}
