import { z } from "zod";
import { create } from "zustand";
import { encryptedStorage } from "@/services/encryptedStorage";
import { storedValue } from "@/services/storedValue";
import { dropDrafts } from "./commentDrafts";
import { signedInUserId } from "./session";

const queuedCommentSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  body: z.string(),
  /** Why the server would not take it. It then waits for the user to retry or discard it. */
  refusal: z.string().optional(),
});

export type QueuedComment = z.output<typeof queuedCommentSchema>;

interface CommentQueue {
  /** The signed-in user's unsent comments, oldest first. */
  comments: QueuedComment[];
  /** The device could not store the last change, so its copy is out of date. */
  inMemoryOnly: boolean;
}

export const useCommentQueueStore = create<CommentQueue>(() => ({
  comments: [],
  inMemoryOnly: false,
}));

/** Each user's queue has its own key, and outlives every sign-out but one by hand. */
const storedQueue = (userId: string) =>
  storedValue(encryptedStorage, `comments.${userId}`, z.array(queuedCommentSchema));

export async function loadQueue() {
  const userId = signedInUserId();
  const comments = userId && (await storedQueue(userId).read());
  if (!comments || signedInUserId() !== userId) return;
  useCommentQueueStore.setState((queue) => (queue.inMemoryOnly ? queue : { comments }));
}

/** Changes the stored queue, which other tabs share. Where nothing can be stored, memory serves. */
export async function changeQueue(change: (comments: QueuedComment[]) => QueuedComment[]) {
  const userId = signedInUserId();
  if (!userId) return;
  const stored = await storedQueue(userId)
    .update((comments = []) => {
      const queue = useCommentQueueStore.getState();
      return change(queue.inMemoryOnly && signedInUserId() === userId ? queue.comments : comments);
    })
    .catch(() => undefined);
  if (signedInUserId() !== userId) return;
  useCommentQueueStore.setState(({ comments }) => ({
    comments: stored ?? change(comments),
    inMemoryOnly: !stored,
  }));
}

/** Drops all that the user has not sent, drafts included. */
export const dropQueue = (userId: string) =>
  Promise.all([storedQueue(userId).remove(), dropDrafts(userId)]);
