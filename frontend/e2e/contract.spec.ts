import { randomUUID } from "node:crypto";
import { getMe, refreshTokens, signIn, signOut } from "@staydesk/domain/accounts/signInEndpoints";
import { changeUser, getUser } from "@staydesk/domain/accounts/userEndpoints";
import { getOffers, searchHotels } from "@staydesk/domain/catalog/endpoints";
import {
  addComment,
  createRequest,
  getRequest,
  unlinkReservation,
} from "@staydesk/domain/requests/endpoints";
import {
  cancelReservation,
  createReservation,
  editReservation,
  findAttempt,
  getReservation,
  listReservations,
} from "@staydesk/domain/reservations/endpoints";
import { createAxiosClient } from "../api/axiosClient";
import { createStandIn } from "../tests/support/standIn/standIn";
import { PASSWORD, people } from "../tests/support/standIn/world";
import { createCompany } from "./support/company";
import { addHotel, sampleStay } from "./support/supply";
import { expect, serverTest } from "./support/test";

// The app's tests trust the stand-in, so every scenario here runs on it and on the real server.

async function standIn() {
  const [admin, agent, colleague] = [people.admin, people.agent, people.colleague].map(
    (person) => ({ ...person, password: PASSWORD })
  );
  return { client: createStandIn(), destination: "grand coeur", admin, agent, colleague };
}

async function realServer(server) {
  const [company, hotel] = await Promise.all([createCompany(server), addHotel(server)]);
  return {
    client: createAxiosClient(`${server.url}/api`),
    destination: hotel.city,
    admin: company.admin,
    agent: await company.addUser("Ana Agent"),
    colleague: await company.addUser("Ben Colleague"),
  };
}

/** Calls as one person. A refusal comes back as its body, to be compared like any reply. */
async function callerFor(client, { email, password }) {
  const tokens = await client.call(signIn, { body: { email, password } });
  const call = (endpoint, input = {}, options) =>
    client
      .call(endpoint, input, { accessToken: tokens.accessToken, ...options })
      .catch((refusal) => refusal.toJSON());
  return Object.assign(call, { tokens, email });
}

async function sceneOn({ client, destination, ...everyone }) {
  const [admin, agent, colleague] = await Promise.all(
    Object.values(everyone).map((person) => callerFor(client, person))
  );
  const search = (changes) =>
    agent(searchHotels, { query: { ...sampleStay(), destination, ...changes } });
  const [{ id }] = (await search()).items;
  const offers = async () =>
    (await agent(getOffers, { params: { id }, query: sampleStay() })).offers;
  const [cheapest, flexible] = await offers();

  function book(changes, options) {
    const guests = [{ roomIndex: 0, fullName: "Greta Guest", isLead: true }];
    const usual = { offerId: flexible.id, expectedTotal: "360.00", guests, visibility: "company" };
    return agent(createReservation, { body: { ...sampleStay(), ...usual, ...changes } }, options);
  }
  return { admin, agent, colleague, search, offers, cheapest, book };
}

const scenarios = {
  async "searching and comparing"({ search, offers }) {
    expect(await search()).toMatchObject({
      total: 1,
      items: [{ lowest: [{ currency: "EUR", total: "300.00" }], supplierCount: 2 }],
    });
    expect((await search({ rooms: 6 })).items).toEqual([]);
    expect((await search({ checkOut: sampleStay().checkIn })).fields).toEqual({
      checkOut: "Check-out must be after check-in",
    });
    expect(await offers()).toMatchObject([
      { supplier: "Beta Rooms", total: "300.00", roomsLeft: 5, freeCancelUntil: null },
      { supplier: "Alpha Beds", total: "360.00", nightlyRate: "120.00" },
    ]);
  },

  async "confirming, once per key"({ agent, book, offers }) {
    expect(await book({ expectedTotal: "350.00" })).toMatchObject({
      code: "price_changed",
      total: "360.00",
    });
    const key = { idempotencyKey: randomUUID() };
    const lookUp = () => agent(findAttempt, { params: { key: key.idempotencyKey } });
    expect((await lookUp()).code).toBe("not_found");

    const { id } = await book({}, key);
    expect([(await book({}, key)).id, (await lookUp()).id]).toEqual([id, id]);
    expect((await book({ notes: "Another" }, key)).code).toBe("idempotency_mismatch");
    expect((await offers())[1].roomsLeft).toBe(4);

    const guests = [0, 1, 2, 3, 4].map((roomIndex) => ({ roomIndex, fullName: "G", isLead: true }));
    expect((await book({ rooms: 5, guests, expectedTotal: "1800.00" })).code).toBe("unavailable");
  },

  async "amending and cancelling"({ agent, colleague, book, cheapest, offers }) {
    const params = { id: (await book({ offerId: cheapest.id, expectedTotal: "300.00" })).id };
    const amend = (who) => who(editReservation, { params, body: { version: 1, notes: "Late" } });
    expect(await amend(colleague)).toMatchObject({ status: "amended", version: 2 });
    expect((await amend(agent)).code).toBe("version_conflict");

    const cancel = (body) => agent(cancelReservation, { params, body });
    expect(await cancel({ version: 2 })).toMatchObject({
      code: "charge_not_accepted",
      charge: "300.00",
    });
    const { history } = await cancel({ version: 2, acceptCharge: true });
    expect(history.map(({ toStatus }) => toStatus)).toEqual(["confirmed", "amended", "cancelled"]);
    for (const version of [2, 3]) {
      expect((await cancel({ version, acceptCharge: true })).code).toBe("invalid_state");
    }
    expect((await offers())[0].roomsLeft).toBe(5);
  },

  async "who sees an agent's own reservation"({ admin, agent, colleague, book }) {
    const { id } = await book({ visibility: "own" });
    const count = async (who) =>
      (await who(listReservations, { query: { q: "gre" } })).items.length;
    expect(await Promise.all([agent, colleague, admin].map(count))).toEqual([1, 0, 1]);
    expect((await colleague(getReservation, { params: { id } })).code).toBe("not_found");
  },

  async "a request, and a comment sent twice"({ agent, book }) {
    const reservationId = (await book()).id;
    const client = { clientName: "Acme", clientContact: "acme@sample.test" };
    const body = { ...client, subject: "Cot", description: "", priority: "high", reservationId };
    const params = { id: (await agent(createRequest, { body })).id };
    const comment = { params, body: { id: randomUUID(), body: "Asked the hotel" } };
    await agent(addComment, comment);
    await agent(addComment, comment);

    expect(await agent(getRequest, { params })).toMatchObject({
      status: "open",
      reservationId,
      comments: [comment.body],
      version: 1,
    });
    const unlinked = await agent(unlinkReservation, { params: { ...params, reservationId } });
    expect(unlinked).toMatchObject({ reservationId: null, version: 2 });
  },

  async "the last admin"({ admin }) {
    const params = { id: admin.tokens.user.id };
    const { version } = await admin(getUser, { params });
    const body = { version, role: "agent" };
    expect((await admin(changeUser, { params, body })).code).toBe("last_admin");
  },

  async tokens({ agent }) {
    const wrong = { email: agent.email, password: "not the password" };
    expect((await agent(signIn, { body: wrong })).code).toBe("invalid_credentials");
    expect((await agent(getMe, {}, { accessToken: "made up" })).code).toBe("access_restricted");

    const fresh = await agent(refreshTokens, { body: { refreshToken: agent.tokens.refreshToken } });
    expect((await agent(getMe, {}, fresh)).user.fullName).toBe("Ana Agent");
    await agent(signOut, {}, fresh);
    expect((await agent(getMe, {}, fresh)).code).toBe("token_expired");
    expect((await agent(refreshTokens, { body: fresh })).code).toBe("token_expired");
  },

  async "an expired token, renewed once"({ agent, colleague }) {
    await agent(signOut);
    const renewals = [];
    const renewingAs = ({ tokens }) => ({
      renewToken: async () => (renewals.push(tokens), tokens.accessToken),
    });
    const body = { clientName: "Acme", subject: "Cot" };

    expect((await agent(createRequest, { body }, renewingAs(agent))).code).toBe("token_expired");
    expect(await agent(createRequest, { body }, renewingAs(colleague))).toMatchObject({
      ...body,
      createdBy: colleague.tokens.user.id,
    });
    expect(renewals).toHaveLength(2);
  },
};

for (const [name, scenario] of Object.entries(scenarios)) {
  serverTest(`${name}, on the stand-in`, async () => scenario(await sceneOn(await standIn())));
  serverTest(`${name}, on the real server`, async ({ server }) =>
    scenario(await sceneOn(await realServer(server)))
  );
}
