import { z } from "zod";
import { create } from "zustand";
import { encryptedStorage } from "@/services/encryptedStorage";
import { storedValue } from "@/services/storedValue";
import { signedInUserId } from "./session";

type Drafts = Record<string, string>;

/** What the signed-in user has typed and not yet sent, by request. */
export const useCommentDraftsStore = create<Drafts>(() => ({}));

const storedDrafts = (userId: string) =>
  storedValue(encryptedStorage, `drafts.${userId}`, z.record(z.string(), z.string()));

export function setDraft(requestId: string, text: string) {
  const userId = signedInUserId();
  if (!userId) return;
  const change = ({ [requestId]: _, ...others }: Drafts = {}) =>
    text ? { ...others, [requestId]: text } : others;
  useCommentDraftsStore.setState(change, true);
  void Promise.allSettled([storedDrafts(userId).update(change)]);
}

/** Swaps the last user's drafts for those of whoever is signed in now. */
export async function loadDrafts() {
  useCommentDraftsStore.setState({}, true);
  const userId = signedInUserId();
  const stored = userId && (await storedDrafts(userId).read());
  if (!stored || signedInUserId() !== userId) return;
  useCommentDraftsStore.setState((typedMeanwhile) => ({ ...stored, ...typedMeanwhile }));
}

export const dropDrafts = (userId: string) => storedDrafts(userId).remove();
