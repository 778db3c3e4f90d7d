import { ForClientStrip } from "@/components/workflow/ForClientStrip";
import { useDropParam } from "@/navigation/navigate";

/** The request that a search is for. Dismissed on one screen, it is gone from those behind too. */
export function ClientInMind({ requestId }: { requestId: string | undefined }) {
  const forget = useDropParam("requestId");
  return requestId ? <ForClientStrip requestId={requestId} onDismiss={forget} /> : null;
}
