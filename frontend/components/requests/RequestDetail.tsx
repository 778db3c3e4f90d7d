import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { Column } from "@/components/common/Flex";
import { ShortlistSummary } from "@/components/workflow/ShortlistSummary";
import { useMarkRead } from "@/hooks/useMarkRead";
import { ClientCard } from "./ClientCard";
import { LinkedReservationsCard } from "./LinkedReservationsCard";
import { OtherRequestsCard } from "./OtherRequestsCard";
import { RequestControls } from "./RequestControls";
import { Timeline } from "./Timeline";

interface RequestDetailProps {
  request: CrmRequest;
  /** The user has passed the request on, and may no longer see it. */
  onGone: () => void;
}

export function RequestDetail({ request, onGone }: RequestDetailProps) {
  useMarkRead(request.id, request.unread);
  return (
    <Column gap="md">
      <ClientCard request={request} />
      <RequestControls request={request} onGone={onGone} />
      <ShortlistSummary requestId={request.id} closed={request.status === "closed"} />
      <LinkedReservationsCard request={request} />
      <OtherRequestsCard request={request} />
      <Timeline request={request} />
    </Column>
  );
}
