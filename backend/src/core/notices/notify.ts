import type { NoticeKind } from "@staydesk/domain/notices/schemas";
import { newId } from "#infrastructure/ids";
import type { CompanyContext } from "../context";

interface NewNotice {
  kind: NoticeKind;
  /** The request or the reservation that it is about. */
  subjectId: string;
  /** Tells this occasion from others of the same kind and subject, such as a version or a deadline. */
  occasion: string | number;
  detail?: string;
}

/** Tells each user once per occasion, however often it is called, and nobody of their own doing. */
export async function notify(
  { scope, user, now }: CompanyContext,
  userIds: string[],
  { kind, subjectId, occasion, detail }: NewNotice
) {
  const recipients = [...new Set(userIds)].filter((userId) => userId !== user?.id);
  if (recipients.length === 0) return;
  const notice = {
    kind,
    subjectId,
    cause: `${kind} ${subjectId} ${occasion}`,
    byUser: user?.id ?? null,
    detail: detail ?? null,
    unread: 1 as const,
    at: now,
  };
  await scope
    .insert("notices", ...recipients.map((userId) => ({ ...notice, id: newId(), userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
