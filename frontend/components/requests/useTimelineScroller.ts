import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useEffect, useRef } from "react";
import type { ScrollView } from "react-native";
import { useMe } from "@/hooks/useMe";

/** For the view that scrolls a request. It goes to a colleague's comment that has not been read. */
export function useTimelineScroller(request: CrmRequest | undefined) {
  const { user } = useMe();
  const scroller = useRef<ScrollView>(null);
  const latest = request?.comments.at(-1);
  const isNews = request?.unread && latest?.authorId !== user.id;
  const newsId = isNews && latest?.createdAt === request.updatedAt ? latest.id : undefined;

  useEffect(() => {
    if (!newsId) return;
    // A phone lays the timeline out after this.
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [newsId]);
  return scroller;
}
