import { expect } from "vitest";
import { STAY } from "../support/bookings";
import { addHotel, addOffer } from "../support/catalog";
import { addCompany } from "../support/people";
import { startServer } from "../support/server";

export const searchAs = (user, query = {}) =>
  user.get("/hotels/search", { destination: "Paris", ...STAY, ...query });

export async function resultsOf(user, query) {
  const { status, body } = await searchAs(user, query);
  expect({ status, body }).toMatchObject({ status: 200 });
  return body;
}

export const namesOf = async (user, query) =>
  (await resultsOf(user, query)).items.map((hotel) => hotel.name);

/** A server with an agent and no hotels. `sell` adds a hotel with the offers given, or a plain one. */
export async function startCatalog(options) {
  const server = await startServer(options);
  const { agent, colleague } = await addCompany(server);
  async function sell(columns, ...offerOptions) {
    const hotel = await addHotel(server, columns);
    const offers = [];
    for (const offer of offerOptions.length > 0 ? offerOptions : [{}]) {
      offers.push(await addOffer(server, hotel, offer));
    }
    return { ...hotel, offers };
  }
  return { server, agent, colleague, sell };
}

export const nightly = (rate, options = {}) => ({ rates: Array(10).fill(rate), ...options });
