import { markNoticesRead } from "@staydesk/domain/notices/endpoints";
import { useEffect } from "react";
import { save } from "@/stores/saving";
import { useOnline } from "./useOnline";
import { useOnScreen } from "./useOnScreen";

/** Marks the user's notices about a record as read once it is on screen. */
export function useMarkRead(subjectId: string, unread: boolean) {
  const online = useOnline();
  const isDue = useOnScreen() && online && unread;
  useEffect(() => {
    if (!isDue) return;
    // Polling can bring this about, so it is no sign of the user. A failure leaves the mark on.
    save(markNoticesRead, { body: { subjectId } }, { background: true }).catch(() => {});
  }, [isDue, subjectId]);
}
