import {
  cancelReservation,
  confirmHold,
  editReservation,
  noteNoShow,
} from "@staydesk/domain/reservations/endpoints";
import { screen } from "@testing-library/react-native";
import { device } from "../../support/device";
import { advance, setOnline } from "../../support/settle";
import { findRecord, moveTo } from "../../support/standIn/reservations";
import { inDays, people } from "../../support/standIn/world";
import { button, expectText, press, type } from "../../support/steps";
import { nonRefundable, openReservation } from "./openReservation";

test("a charged cancellation names its cost and needs the extra confirmation", async () => {
  const { record } = await openReservation({ booking: nonRefundable });
  await press("Cancel");
  await expectText("Cancelling costs EUR 300.00");
  expect(button("Cancel reservation")).toBeDisabled();

  await press("I accept the charge of EUR 300.00", "checkbox");
  await press("Cancel reservation");
  await expectText("Cancelled with a charge of EUR 300.00");
  expect(record.status).toBe("cancelled");
});

test("after check-in day Cancel is disabled with the reason, and the voucher still shares", async () => {
  await openReservation({ stored: { checkIn: inDays(-2) } });
  await expectText("A reservation cannot be cancelled after check-in day");
  expect(button("Cancel")).toBeDisabled();
  await press("Voucher");
  expect(device.shared).toEqual([expect.stringContaining("voucher.pdf")]);
});

test("offline, a reservation stays readable and cannot be changed", async () => {
  const { record } = await openReservation();
  await expectText(record.number);
  await setOnline(false);
  await expectText("This needs a connection");
  expect(button("Amend")).toBeDisabled();
  expect(button("Cancel")).toBeDisabled();
});

test("a hold counts down, has no voucher, is released free, and is booked again untyped", async () => {
  const { server } = await openReservation({ booking: { hold: true, clientReference: "PO-7" } });
  await expectText("Held for another 24 h 0 min");
  expect(screen.queryByRole("button", { name: "Voucher" })).toBeNull();
  await advance(90_000);
  await expectText("Held for another 23 h 58 min");
  await press("Release");
  await press("Release hold");
  await expectText("Cancelled free of charge");

  await press("Book again");
  await press(/^Select Beta Rooms/);
  await press("Confirm");
  expect(server.world.reservations[0]).toMatchObject({
    supplier: "Beta Rooms",
    leadGuest: "Greta Guest",
    clientReference: "PO-7",
  });
});

test("a colleague's change is shown, and what was typed can be put back", async () => {
  const { server, record } = await openReservation({ path: "/amend" });
  await type("Notes", "Late arrival");
  await server.as(people.admin)(editReservation, {
    params: { id: record.id },
    body: { version: 1, notes: "Cot needed", clientReference: "PO-7" },
  });
  await press("Save");
  await expectText("Changed by a colleague");
  await expectText(/^Ada Admin saved first/);
  await expectText("Notes: Late arrival");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Cot needed");

  await press("Use my changes");
  await press("Save");
  expect(record).toMatchObject({ notes: "Late arrival", clientReference: "PO-7", version: 3 });
});

test("a colleague may amend, but only the owner or an admin sets the selling price", async () => {
  await openReservation({ path: "/amend", user: people.colleague });
  expect(await screen.findByLabelText("Lead guest")).toHaveDisplayValue("Greta Guest");
  expect(screen.queryByLabelText("Selling price")).toBeNull();
});

test("a reservation ahead gives a calendar file, and cannot be a no-show yet", async () => {
  await openReservation();
  await press("More actions");
  expect(screen.queryByRole("menuitem", { name: "Note a no-show" })).toBeNull();
  await press("Add to calendar", "menuitem");
  expect(device.shared).toEqual([expect.stringContaining("stay.ics")]);
});

test("a no-show is noted on a stay that has begun, and can be taken back", async () => {
  const { server, record } = await openReservation({ stored: { checkIn: inDays(-2) } });
  server.on(noteNoShow, (context) => {
    const stay = Object.assign(findRecord([record], context), { noShow: context.body.noShow });
    return moveTo(stay, stay.status, context.user, ["noShow"]);
  });
  await press("More actions");
  await press("Note a no-show", "menuitem");
  await expectText("No-show");
  await expectText("Changed: no-show note");

  await press("More actions");
  await press("Take back the no-show", "menuitem");
  expect(record).toMatchObject({ noShow: false, version: 3 });
});

test("an amended selling price shows its margin as it is typed, and takes a decimal comma", async () => {
  const { record } = await openReservation({ path: "/amend" });
  await type("Selling price", "399,5");
  await expectText("What the client pays, for a margin of EUR 39.50");
  await press("Save");
  expect(record).toMatchObject({ sellingPrice: "399.5", status: "confirmed" });
});

test("a cancellation that is on its way cannot be called back", async () => {
  const { server } = await openReservation();
  server.force("late", { on: cancelReservation });
  await press("Cancel");
  await press("Cancel reservation");
  await press("Close");
  expect(button("Keep reservation")).toBeDisabled();
});

test("a colleague's cancellation reaches the open screen", async () => {
  const { server, record } = await openReservation();
  await server.as(people.admin)(cancelReservation, { params: record, body: { version: 1 } });
  await advance(20_000);
  await expectText("Cancelled free of charge");
});

test("a hold that was confirmed without a reply shows no failure once it has reloaded", async () => {
  const { server } = await openReservation({ booking: { hold: true } });
  server.force("lost", { on: confirmHold, times: 1 });
  await press("Confirm");
  await advance(10_000);
  expect(button("Voucher")).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("an own save that had no reply is not put down to a colleague", async () => {
  const { server } = await openReservation({ path: "/amend" });
  server.force("lost", { on: editReservation, times: 1 });
  await type("Notes", "Late");
  await press("Save");
  await advance(10_000);
  await type("Notes", "Late arrival");
  await press("Save");
  await expectText("An earlier save of yours went through");
});

test("Rebook from Amend first saves what was typed", async () => {
  const { record } = await openReservation({ path: "/amend" });
  await type("Lead guest", "Right Name");
  await press("Save and rebook");
  await expectText("New dates");
  expect(record.guests).toMatchObject([{ fullName: "Right Name" }]);
});

test("Release does not cancel a hold that a colleague has confirmed meanwhile", async () => {
  const { server, record } = await openReservation({ booking: { hold: true } });
  await press("Release");
  const body = { version: 1, expectedTotal: record.totalPrice };
  await server.as(people.admin)(confirmHold, { params: record, body });
  await advance(20_000);
  await press("Release hold");

  await expectText("Changed by a colleague");
  expect(button("Cancel reservation")).toBeEnabled();
  expect(record.status).toBe("confirmed");
});
