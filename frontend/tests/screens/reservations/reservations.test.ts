import { createReservation, listReservations } from "@staydesk/domain/reservations/endpoints";
import { exportReservations } from "@staydesk/domain/workflow/endpoints";
import { screen, waitFor } from "@testing-library/react-native";
import { CallFailure } from "@/api/errors";
import { device } from "../../support/device";
import { renderApp } from "../../support/renderApp";
import { sampleBooking } from "../../support/standIn/reservations";
import { createStandIn } from "../../support/standIn/standIn";
import { inDays, people } from "../../support/standIn/world";
import { button, expectText, press, type } from "../../support/steps";

const named = (fullName) => ({ guests: [{ roomIndex: 0, fullName, isLead: true }] });
const listed = () => screen.queryAllByText(/^\w+ Guest$/).map(({ props }) => props.children);

/** The agent's own reservation for Greta and hold for Hugo, and a colleague's later stay for Ida. */
async function openList(query = "") {
  const server = createStandIn();
  const book = (person, changes) =>
    server.as(person)(createReservation, { body: sampleBooking(changes) });
  await book(people.agent);
  await book(people.agent, { ...named("Hugo Guest"), hold: true });
  await book(people.colleague, {
    ...named("Ida Guest"),
    checkIn: inDays(40),
    checkOut: inDays(43),
  });
  await renderApp({ server, url: `/reservations${query}` });
  return server;
}

test("each filter narrows the list, and Clear filters widens it again", async () => {
  await openList();
  await press("Mine", "radio");
  expect(listed().sort()).toEqual(["Greta Guest", "Hugo Guest"]);

  await press(/^Status/);
  await press("On hold", "radio");
  expect(listed()).toEqual(["Hugo Guest"]);

  await press(/^Status/);
  await press("Cancelled", "radio");
  await expectText("No reservations match");

  await press("Clear filters");
  expect(listed()).toHaveLength(3);
  await type("Search reservations", "ida");
  await waitFor(() => expect(listed()).toEqual(["Ida Guest"]));
});

test("a range of check-in dates can be opened at either end", async () => {
  await openList(`?from=${inDays(31)}&to=${inDays(40)}`);
  expect(listed()).toEqual(["Ida Guest"]);
  await press(/^Check-in dates/);
  await press("Clear From");
  await press("Done");
  expect(listed()).toHaveLength(3);
});

test("an attention card replaces the other filters, and turns off again", async () => {
  const server = await openList("?status=cancelled&scope=mine");
  const lastQuery = () => server.callsTo(listReservations).at(-1).query;

  await press(/Holds ending/, "checkbox");
  expect(button(/Holds ending/, "checkbox")).toHaveTextContent(/1Holds/);
  expect(lastQuery()).toEqual({ scope: "mine", attention: "holds", sort: "checkIn" });

  await press(/Holds ending/, "checkbox");
  expect(lastQuery()).toEqual({ scope: "mine" });
});

test("the export takes the list's filters, and can be retried", async () => {
  const server = await openList("?status=pending");
  server.force(() => Promise.reject(new CallFailure("timeout")), {
    on: exportReservations,
    times: 1,
  });
  await press("Export CSV");
  await press("Retry");

  expect(server.callsTo(exportReservations).at(-1).query).toEqual({ status: "pending" });
  expect(device.shared).toEqual([expect.stringContaining("reservations.csv")]);
});
