import { z } from "zod";
import { create } from "zustand";
import { encryptedStorage } from "@/services/encryptedStorage";
import { storedValue } from "@/services/storedValue";
import { signedInUserId } from "./session";

const queuedCommentSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  body: z.string(),
  createdAt: z.string(),
  /** Why the server would not take it. It then waits for the user to retry or discard it. */
  refusal: z.string().optional(),
});

export type QueuedComment = z.output<typeof queuedCommentSchema>;

/** The signed-in user's unsent comments, oldest first. */
export const useCommentQueueStore = create<{ comments: QueuedComment[] }>(() => ({ comments: [] }));

/** Each user's queue has its own key, and outlives every sign-out but one by hand. */
const storedQueue = (userId: string) =>
  storedValue(encryptedStorage, `comments.${userId}`, z.array(queuedCommentSchema));

function show(userId: string, comments: QueuedComment[]) {
  if (signedInUserId() === userId) useCommentQueueStore.setState({ comments });
}

export async function loadQueue() {
  const userId = signedInUserId();
  if (!userId) return;
  const stored = await storedQueue(userId).read();
  if (stored) show(userId, stored);
}

/** Changes the stored queue, which other tabs share. Where nothing can be stored, memory serves. */
export async function changeQueue(change: (comments: QueuedComment[]) => QueuedComment[]) {
  const userId = signedInUserId();
  if (!userId) return;
  const changed = await storedQueue(userId)
    .update((comments = []) => change(comments))
    .catch(() => change(useCommentQueueStore.getState().comments));
  show(userId, changed);
}

export const dropQueue = (userId: string) => storedQueue(userId).remove();
