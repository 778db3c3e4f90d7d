import type { Actor } from "@staydesk/domain/accounts/schemas";
import { notFound } from "@staydesk/domain/refusal";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import { expressionBuilder } from "kysely";
import type { Tables } from "#infrastructure/database/database";
import type { Context } from "../context";

const row = expressionBuilder<Tables, "reservations">();

const isMine = ({ id }: Actor) =>
  row.or([row("reservations.createdBy", "=", id), row("reservations.ownerId", "=", id)]);

export const withinScope = (user: Actor, scope: ReservationFilters["scope"]) =>
  scope === "mine" ? isMine(user) : row.lit(true);

export const reservationVisibleTo = (user: Actor) =>
  user.role === "admin"
    ? row.lit(true)
    : row.or([row("reservations.visibility", "=", "company"), isMine(user)]);

/** Every read of reservations for a user starts here. */
export const visibleReservations = ({ scope, user }: Context) =>
  scope.select("reservations").where(reservationVisibleTo(user));

/** A hidden reservation and a missing one are refused alike. */
export const findReservationRow = (context: Context, id: string) =>
  visibleReservations(context).selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);
