import { createReservation } from "@staydesk/domain/reservations/endpoints";
import { renderApp } from "../../support/renderApp";
import { sampleBooking } from "../../support/standIn/reservations";
import { createStandIn } from "../../support/standIn/standIn";
import { offers, people } from "../../support/standIn/world";

export const nonRefundable = { offerId: offers.cheapest.id, expectedTotal: "300.00" };

/** The app on a reservation that the agent has made. `stored` overrides what the server keeps. */
export async function openReservation(options = {}) {
  const { server = createStandIn(), booking, stored, user, path = "" } = options;
  const { id } = await server.as(people.agent)(createReservation, { body: sampleBooking(booking) });
  const [record] = server.world.reservations;
  Object.assign(record, stored);
  await renderApp({ server, user, url: `/reservations/${id}${path}` });
  return { server, record };
}
