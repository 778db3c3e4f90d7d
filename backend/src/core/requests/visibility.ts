import type { Actor } from "@staydesk/domain/accounts/schemas";
import { notFound } from "@staydesk/domain/refusal";
import { expressionBuilder } from "kysely";
import type { Tables } from "#infrastructure/database/database";
import type { Context } from "../context";

const row = expressionBuilder<Tables, "requests">();

export const requestVisibleTo = ({ id, role }: Actor) =>
  role === "admin"
    ? row.lit(true)
    : row.or([
        row("requests.visibility", "=", "company"),
        row("requests.createdBy", "=", id),
        row("requests.assigneeId", "=", id),
      ]);

/** Every read of requests for a user starts here. */
export const visibleRequests = ({ scope, user }: Context) =>
  scope.select("requests").where(requestVisibleTo(user));

/** A hidden request and a missing one are refused alike. */
export const findRequestRow = (context: Context, id: string) =>
  visibleRequests(context).selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);
