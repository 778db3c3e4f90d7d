import { isDeepStrictEqual } from "node:util";
import { dayIn } from "@staydesk/domain/common/dates";
import { invalidField, Refusal } from "@staydesk/domain/refusal";
import { guestListFault, inRoomOrder } from "@staydesk/domain/reservations/guests";
import type { NoShowNote, ReservationEdit } from "@staydesk/domain/reservations/inputs";
import { canManage, canNoteNoShow, isBooked } from "@staydesk/domain/reservations/rules";
import type { ReservationChange } from "@staydesk/domain/reservations/schemas";
import { toFlag } from "#infrastructure/database/tables/columns";
import { findHotel } from "../catalog/hotels";
import type { Context } from "../context";
import { indexWords } from "../records/wordSearch";
import { changeReservation, requireCurrent, requireLive, requireVersion } from "./change";
import { guestsOf, listColumns, replaceGuests } from "./guests";
import { quotedSelling } from "./terms";
import { findReservationRow } from "./visibility";

const isAmendment = (change: ReservationChange) => change === "guests" || change === "notes";

export async function edit(context: Context, id: string, input: ReservationEdit) {
  const { scope, user } = context;
  const row = await findReservationRow(context, id);
  const fault = input.guests && guestListFault(input.guests, row);
  if (fault) throw invalidField("guests", fault);
  const quoted = quotedSelling(input.sellingPrice, row.currency);
  await requireCurrent(row, input.version, context);
  requireLive(row, context);

  const before = { ...row, guests: await guestsOf(scope, id) };
  const after = {
    guests: inRoomOrder(input.guests ?? before.guests),
    notes: input.notes ?? row.notes,
    visibility: input.visibility ?? row.visibility,
    clientReference: input.clientReference ?? row.clientReference,
    sellingPrice: quoted?.sellingPrice ?? row.sellingPrice,
  };
  const changes = (Object.keys(after) as (keyof typeof after)[]).filter(
    (field) => !isDeepStrictEqual(before[field], after[field])
  );
  if (changes.length === 0) return;
  if (!changes.every(isAmendment) && !canManage(user, row)) throw new Refusal("admin_required");

  const { guests, ...columns } = after;
  const listed = listColumns(row.number, after.clientReference, guests);
  await changeReservation(
    context,
    row,
    {
      ...columns,
      ...listed,
      ...(changes.includes("sellingPrice") && quoted),
      ...(changes.some(isAmendment) && { status: "amended" }),
    },
    changes
  );
  if (changes.includes("guests")) await replaceGuests(scope, id, guests);
  await indexWords(scope, { kind: "reservation", recordId: id }, listed.searchText, row.searchText);
}

export async function setNoShow(context: Context, id: string, { version, noShow }: NoShowNote) {
  const row = await findReservationRow(context, id);
  requireVersion(row, version);
  if (!isBooked(row.status)) throw new Refusal("invalid_state");
  const { timezone } = await findHotel(context.db, row.hotelId);
  if (!canNoteNoShow(row, dayIn(timezone, context.now))) throw new Refusal("not_started");
  if (row.noShow === toFlag(noShow)) return;
  await changeReservation(context, row, { noShow: toFlag(noShow) }, ["noShow"]);
}
