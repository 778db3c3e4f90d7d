import type { Guest } from "@staydesk/domain/reservations/guests";
import { customAlphabet } from "nanoid";
import type { CompanyScope, NewRow } from "#infrastructure/database/scope";
import { indexWords } from "../records/wordSearch";
import { addGuests, listColumns } from "./guests";

/**
 * Random, so that it reveals no count. Without 0 and 1 it can be read out. Without vowels it spells
 * no word, and no spreadsheet takes it for a number with an exponent.
 */
const newBookingNumber = customAlphabet("23456789BCDFGHJKLMNPQRSTVWXZ", 8);

type Unnumbered = Omit<NewRow<"reservations">, "number" | "leadGuest" | "searchText">;

/** Stores a reservation and its guests, drawing booking numbers until one is free. */
export async function insertReservation(scope: CompanyScope, guests: Guest[], row: Unnumbered) {
  const number = newBookingNumber();
  const listed = listColumns(number, row.clientReference, guests);
  const inserted = await scope
    .insert("reservations", { ...row, ...listed, number })
    .onConflict((conflict) => conflict.column("number").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) return insertReservation(scope, guests, row);

  await addGuests(scope, row.id, guests);
  await indexWords(scope, { kind: "reservation", recordId: row.id }, listed.searchText);
}
