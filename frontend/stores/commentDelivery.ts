import { addComment, getRequest } from "@staydesk/domain/requests/endpoints";
import type { ReplyOf } from "@staydesk/domain/common/endpoint";
import { hasCode, isDefinite, toApiError } from "@/api/errors";
import { urlOf } from "@/api/wire";
import { newId } from "@/services/ids";
import { inTurn } from "@/services/inTurn";
import { cachedReply, putInCache } from "./cache";
import { changeQueue, loadQueue, useCommentQueueStore, type QueuedComment } from "./commentQueue";
import { isOnline } from "./connection";
import { save } from "./saving";
import { signedInUserId } from "./session";

const nextInLine = () => useCommentQueueStore.getState().comments.find(({ refusal }) => !refusal);

const setRefusal = (id: string, refusal: string | undefined) =>
  changeQueue((comments) => comments.map((c) => (c.id === id ? { ...c, refusal } : c)));

export const removeFromQueue = (id: string) =>
  changeQueue((comments) => comments.filter((comment) => comment.id !== id));

/** So that the comment does not vanish between leaving the queue and the thread's next load. */
function showInThread(comment: ReplyOf<typeof addComment>) {
  const url = urlOf(getRequest, { params: { id: comment.requestId } });
  const request = cachedReply(getRequest, url);
  if (!request || request.comments.some(({ id }) => id === comment.id)) return;
  putInCache(url, { ...request, comments: [...request.comments, comment] });
}

/** False if the comment must be sent again later, with those behind it waiting. */
async function send({ id, requestId, body }: QueuedComment): Promise<boolean> {
  try {
    const input = { params: { id: requestId }, body: { id, body } };
    showInThread(await save(addComment, input, { background: true }));
    await removeFromQueue(id);
  } catch (error) {
    if (!isDefinite(error) && !hasCode(error, "internal_error")) return false;
    await setRefusal(id, toApiError(error).message);
  }
  return true;
}

/** Sends one comment at a time, in order. Its id makes a second sending harmless. */
export function sendQueuedComments() {
  const authorId = signedInUserId();
  return inTurn("comment delivery", async () => {
    await loadQueue();
    for (let next = nextInLine(); next; next = nextInLine()) {
      if (!isOnline() || signedInUserId() !== authorId || !(await send(next))) return;
    }
  });
}

export async function queueComment(requestId: string, body: string) {
  const comment = { id: newId(), requestId, body };
  await changeQueue((comments) => [...comments, comment]);
  void sendQueuedComments();
}

export async function retryComment(id: string) {
  await setRefusal(id, undefined);
  void sendQueuedComments();
}

export function sendWaitingComments() {
  if (isOnline() && nextInLine()) void sendQueuedComments();
}
