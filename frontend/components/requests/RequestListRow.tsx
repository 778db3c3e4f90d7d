import type { RequestHeading } from "@staydesk/domain/requests/schemas";
import { ListRow } from "@/components/common/ListRow";
import { RequestStatusPill } from "./RequestStatusPill";
import { requestByline } from "./wording";

export function RequestListRow({
  request,
  onPress,
}: {
  request: RequestHeading;
  onPress: () => void;
}) {
  return (
    <ListRow
      title={request.subject}
      detail={requestByline(request)}
      trailing={<RequestStatusPill status={request.status} />}
      onPress={onPress}
    />
  );
}
