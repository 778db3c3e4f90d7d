import { getQueueCounts, listRequests } from "@staydesk/domain/requests/endpoints";
import type { QueueView } from "@staydesk/domain/requests/queue";
import { useState } from "react";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useQuery } from "@/hooks/useQuery";
import { LIGHT_POLLING } from "@/hooks/useUnreadCount";
import type { QueueChoices } from "./QueueFilters";

/** The queue opens on the user's own requests if they have any, and then stays where it is. */
export function useQueue({ view, sort = "urgency", ...filters }: QueueChoices) {
  const counts = useQuery(getQueueCounts, {}, LIGHT_POLLING);
  const [openingView, setOpeningView] = useState<QueueView>();
  if (!openingView && counts.status !== "loading") {
    setOpeningView(counts.data?.mine ? "mine" : "all");
  }

  const choices = { ...filters, sort, view: view ?? openingView ?? "all" };
  const list = usePagedQuery(
    listRequests,
    { query: choices },
    { ...LIGHT_POLLING, keepPrevious: true, enabled: Boolean(view ?? openingView) }
  );
  return { choices, counts: counts.data, list };
}
