import { getQueueCounts, listRequests } from "@staydesk/domain/requests/endpoints";
import type { QueueView } from "@staydesk/domain/requests/queue";
import { useState } from "react";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { LIGHT_POLLING, useQuery } from "@/hooks/useQuery";
import type { Params } from "@/navigation/routes";

export type QueueChoices = Omit<Params<"Requests">, "selected">;

export const NO_FILTERS = {
  status: undefined,
  priority: undefined,
  assigneeId: undefined,
  q: undefined,
} satisfies QueueChoices;

/** The queue opens on the user's own requests if they have any, and then stays where it is. */
export function useQueue({ view: asked, sort = "urgency", ...filters }: QueueChoices) {
  const counts = useQuery(getQueueCounts, {}, LIGHT_POLLING);
  const [opening, setOpening] = useState<QueueView>();
  if (!opening && counts.status !== "loading") setOpening(counts.data?.mine === 0 ? "all" : "mine");

  // A view already fixes a status or an assignee, and a search is for any request.
  const acrossViews = filters.q || filters.status || filters.assigneeId;
  const chosenView = asked ?? opening;
  const view = acrossViews ? "all" : chosenView;
  const choices = { ...filters, sort, view: view ?? "mine" };
  const list = usePagedQuery(
    listRequests,
    { query: choices },
    { ...LIGHT_POLLING, keepPrevious: true }
  );
  const isEmpty = view !== undefined && !list.isPrevious && list.data?.items.length === 0;
  return { choices, chosenView, counts: counts.data, list, isEmpty };
}

export type Queue = ReturnType<typeof useQueue>;

export interface QueueProps {
  queue: Queue;
  onChange: (changes: QueueChoices) => void;
}
