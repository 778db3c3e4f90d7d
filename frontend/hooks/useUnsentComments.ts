import { useShallow } from "zustand/react/shallow";
import { useCommentQueueStore } from "@/stores/commentQueue";

/** The user's comments on a request that are not among those that the server has `posted`. */
export const useUnsentComments = (requestId: string, posted: { id: string }[] = []) =>
  useCommentQueueStore(
    useShallow(({ comments }) =>
      comments.filter(
        (comment) => comment.requestId === requestId && !posted.some(({ id }) => id === comment.id)
      )
    )
  );
