import { Column } from "@/components/common/Flex";
import { QueryView } from "@/components/connection/QueryView";
import { ShortlistSummary } from "@/components/workflow/ShortlistSummary";
import { useMarkRead } from "@/hooks/useMarkRead";
import { ClientCard } from "./ClientCard";
import { LinkedReservationsCard } from "./LinkedReservationsCard";
import { RequestStanding } from "./RequestStanding";
import { Timeline } from "./Timeline";
import type { useRequest } from "./useRequest";

export function RequestDetail({ id, query, summary }: ReturnType<typeof useRequest>) {
  useMarkRead(id, query.data?.unread ?? false);
  return (
    <Column gap="md">
      {query.data && <RequestStanding request={query.data} />}
      {summary && <ClientCard request={summary} />}
      <QueryView query={query}>
        {(request) => (
          <>
            <ShortlistSummary requestId={id} closed={request.status === "closed"} />
            <LinkedReservationsCard request={request} />
          </>
        )}
      </QueryView>
      <Timeline requestId={id} request={query.data} />
    </Column>
  );
}
