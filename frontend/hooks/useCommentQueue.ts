import { useShallow } from "zustand/react/shallow";
import { queueComment, removeFromQueue, retryComment } from "@/stores/commentDelivery";
import { useCommentQueueStore } from "@/stores/commentQueue";

/** The user's comments on a request that the server does not have yet. */
export function useCommentQueue(requestId: string) {
  const comments = useCommentQueueStore(
    useShallow((queue) => queue.comments.filter((comment) => comment.requestId === requestId))
  );
  return {
    comments,
    /** Resolves once the comment is stored on the device, whether or not it can be sent yet. */
    add: (body: string) => queueComment(requestId, body),
    retry: retryComment,
    discard: removeFromQueue,
  };
}
