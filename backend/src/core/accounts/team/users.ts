import type { UserStatus } from "@staydesk/domain/accounts/schemas";
import type { Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { line } from "@staydesk/domain/common/fields";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import { notFound } from "@staydesk/domain/refusal";
import { z } from "zod";
import { fetchPage, type Order } from "#infrastructure/database/paging";
import type { UserRow } from "#infrastructure/database/tables/accounts";
import type { CompanyContext, Context } from "../../context";
import { handOverRequests } from "../../requests/handOver";
import { endSignIns } from "../signIns";

export const updateUser = ({ scope }: CompanyContext, id: string, columns: Partial<UserRow>) =>
  scope
    .update("users")
    .set((it) => ({ ...columns, version: it("version", "+", 1) }))
    .where("id", "=", id)
    .execute();

/** The company must be locked. */
export async function deactivate(context: CompanyContext, id: string) {
  await updateUser(context, id, { status: "deactivated", inviteExpiresAt: null });
  await endSignIns(context, id);
  // Requests that nobody took over go back to the queue, where somebody will see them.
  await handOverRequests(context, id, null);
}

const colleagues = ({ scope }: Context) =>
  scope
    .select("users")
    .leftJoin("identities", "identities.id", "users.identitySubject")
    .selectAll("users")
    .select(({ selectFrom }) => [
      "totpSecret",
      selectFrom("signIns")
        .select(({ fn }) => fn.max("lastActiveAt").as("latest"))
        .whereRef("signIns.userId", "=", "users.id")
        .as("lastActiveAt"),
      selectFrom("outbox")
        .select(({ fn }) => fn.max("tries").as("most"))
        .whereRef("outbox.userId", "=", "users.id")
        .as("mailTries"),
    ]);

type ColleagueRow = Awaited<ReturnType<ReturnType<typeof colleagues>["execute"]>>[number];

function colleagueView({ user }: Context, row: ColleagueRow): Colleague {
  const { identitySubject, totpSecret, mailTries, lastActiveAt, ...colleague } = row;
  const isAdmin = user.role === "admin";
  return {
    ...colleague,
    lastActiveAt: isAdmin ? lastActiveAt : null,
    twoStep: isAdmin ? totpSecret !== null : null,
    // The first try may still be under way.
    mailDelayed: (mailTries ?? 0) > 1,
  };
}

const byEmail: Order<"users.email", { email: string }> = {
  columns: ["users.email"],
  direction: "asc",
  position: z.tuple([line(254)]),
  positionOf: (row) => [row.email],
};

export async function colleaguePage(
  context: Context,
  { status, ...page }: PageQuery & { status?: UserStatus }
): Promise<Page<Colleague>> {
  let query = colleagues(context);
  if (status) query = query.where("status", "=", status);
  const { items, nextCursor } = await fetchPage(query, byEmail, page);
  return { items: items.map((row) => colleagueView(context, row)), nextCursor };
}

export async function colleagueDetail(context: Context, id: string): Promise<Colleague> {
  const row = await colleagues(context)
    .where("users.id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  return colleagueView(context, row);
}
