import { SECOND, type Instant } from "@staydesk/domain/common/dates";
import { useEffect, useState } from "react";

const TICK = 15 * SECOND;

const readClock = () => new Date().toISOString();

/** The time, fresh enough for a countdown in minutes and for a day that turns. */
export function useNow(): Instant {
  const [now, setNow] = useState(readClock);
  useEffect(() => {
    const timer = setInterval(() => setNow(readClock()), TICK);
    return () => clearInterval(timer);
  }, []);
  return now;
}
