import { Refusal } from "@staydesk/domain/refusal";
import type { NewComment } from "@staydesk/domain/requests/inputs";
import type { RequestComment } from "@staydesk/domain/requests/schemas";
import type { CompanyScope } from "#infrastructure/database/scope";
import type { RequestRow } from "#infrastructure/database/tables/requests";
import { newId } from "#infrastructure/ids";
import type { Context } from "../context";
import { markRead } from "../notices/inbox";
import { notify } from "../notices/notify";
import { Unchanged } from "../records/activity";
import { touchRequest } from "./change";
import { findRequestRow } from "./visibility";

/** Oldest first. */
export const commentsOf = (scope: CompanyScope, requestId: string) =>
  scope
    .select("requestComments")
    .leftJoin("users", (join) =>
      join
        .onRef("users.companyId", "=", "requestComments.companyId")
        .onRef("users.id", "=", "authorId")
    )
    .select(["requestComments.id", "requestId", "authorId", "body", "requestComments.createdAt"])
    .select("fullName as authorName")
    .$narrowType<{ authorName: string }>()
    .where("requestId", "=", requestId)
    .orderBy("position");

/** Who hears of a comment: whoever logged the request, has it, or has commented on it. */
async function followersOf(scope: CompanyScope, { id, createdBy, assigneeId }: RequestRow) {
  const authors = await scope
    .select("requestComments")
    .select("authorId")
    .distinct()
    .where("requestId", "=", id)
    .execute();
  return [createdBy, assigneeId ?? createdBy, ...authors.map(({ authorId }) => authorId)];
}

/** A closed request takes comments too: one written offline must not be lost to the clock. */
export async function postComment(context: Context, requestId: string, { id, body }: NewComment) {
  const { scope, user, now } = context;
  const request = await findRequestRow(context, requestId);
  const comment = { id, requestId, authorId: user.id, body };
  const isNew = await scope
    .insert("requestComments", { ...comment, position: newId(), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();

  if (isNew) {
    await touchRequest(context, requestId);
    await markRead(context, requestId);
    const followers = await followersOf(scope, request);
    await notify(context, followers, { kind: "commented", subjectId: requestId, occasion: id });
  }
  const stored: RequestComment = await commentsOf(scope, requestId)
    .where((row) => row.and({ "requestComments.id": id, authorId: user.id, body }))
    .executeTakeFirstOrThrow(() => new Refusal("idempotency_mismatch"));
  return isNew ? stored : new Unchanged(stored);
}
