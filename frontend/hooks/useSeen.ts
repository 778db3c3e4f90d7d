import { useState } from "react";

/**
 * A record as the user saw it on starting a change. Saving over its version, and not over that of a
 * quiet reload, cannot overwrite a colleague unseen. `catchUp` is for once the user has been told.
 */
export function useSeen<Saved extends { version: number }>(latest: Saved, started = true) {
  const [seen, setSeen] = useState(latest);
  const [outdated, setOutdated] = useState<number>();
  if (latest.version !== seen.version && (!started || outdated === seen.version)) setSeen(latest);
  return { seen, catchUp: () => setOutdated(seen.version) };
}
