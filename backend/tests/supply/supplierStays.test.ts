import { HOUR } from "@staydesk/domain/common/dates";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { reserve, startAgency } from "../support/bookings";
import { addOffer } from "../support/catalog";
import { staydesk } from "../support/command";

const exportOf = (server, supplier, since) =>
  staydesk(server, "export", "bookings", "--supplier", supplier, "--since", since);

test("a supplier is told of its new, changed and cancelled stays, and of nothing else", async () => {
  const { server, agent, hotel, offer } = await startAgency({ offer: { allotment: 20 } });
  const change = ({ id }, body) => agent.patch(`/reservations/${id}`, { version: 1, ...body });
  const cancel = ({ id }) => agent.post(`/reservations/${id}/cancel`, { version: 1 });
  const [, amended, cancelled, relabelled] = await Promise.all(
    Array.from({ length: 4 }, () => reserve(agent, offer))
  );
  const since = server.advance(HOUR);
  await change(amended, { guests: [{ roomIndex: 0, fullName: "Nina New", isLead: true }] });
  await change(relabelled, { clientReference: "PO-1", notes: "Pays by invoice" });
  await cancel(cancelled);
  await cancel(await reserve(agent, offer, { hold: true }));
  await reserve(agent, offer, { hold: true });
  await reserve(agent, await addOffer(server, hotel, { supplier: "Beta" }));
  const fresh = await reserve(agent, offer);

  const rows = parse((await exportOf(server, "alpha", since)).stdout, { bom: true, columns: true });

  expect(rows.sort((a, b) => a.change.localeCompare(b.change))).toMatchObject([
    { change: "cancelled", booking_number: cancelled.number, cancellation_charge: "0.00" },
    { change: "changed", booking_number: amended.number, guests: "Room 1: Nina New" },
    { change: "new", booking_number: fresh.number, check_in: "2027-03-10", total: "200.00" },
  ]);
});

test("an unknown supplier, or a time without a zone, is refused", async () => {
  const { server } = await startAgency();
  expect((await exportOf(server, "Alfa", "2027-03-01")).stderr).toContain("Known: Alpha");
  expect((await exportOf(server, "Alpha", "2027-03-01T10:00")).stderr).toContain("--since");
});
