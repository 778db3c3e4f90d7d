import { markNoticesRead } from "@staydesk/domain/notices/endpoints";
import { useCallback } from "react";
import { save } from "@/stores/saving";
import { useOnline } from "./useOnline";
import { useWhileOnScreen } from "./useWhileOnScreen";

/** Marks the user's notices about a record as read once it is on screen. */
export function useMarkRead(subjectId: string, unread: boolean) {
  const isDue = useOnline() && unread;
  useWhileOnScreen(
    useCallback(() => {
      if (!isDue) return;
      // Polling can bring this about, so it is no sign of the user. A failure leaves the mark on.
      save(markNoticesRead, { body: { subjectId } }, { background: true }).catch(() => {});
    }, [isDue, subjectId])
  );
}
