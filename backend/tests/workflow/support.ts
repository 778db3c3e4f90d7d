import { parse } from "csv-parse/sync";
import { extractText } from "unpdf";
import { expect } from "vitest";
import { STAY, startAgency } from "../support/bookings";
import { logRequest } from "../support/requests";

/** A PDF's text on one line, so that wrapping does not matter. */
export async function pdfText({ status, headers, body }) {
  expect([status, headers["content-type"]]).toEqual([200, "application/pdf"]);
  const { text } = await extractText(new Uint8Array(body));
  return text.join(" ").replace(/\s+/g, " ");
}

export const csvRows = ({ body }) => parse(body, { bom: true, columns: true });

export const cancel = (user, { id, version }) =>
  user.post(`/reservations/${id}/cancel`, { version, acceptCharge: true });

/** An agency with a 10% markup, and a request whose shortlist the agent works on. */
export async function startQuoting(options = {}) {
  const agency = await startAgency({ company: { defaultMarkup: 1000 }, ...options });
  const request = await logRequest(agency.agent);
  const path = `/requests/${request.id}/shortlist`;
  return {
    ...agency,
    request,
    path,
    add: (offer, stay = {}) => agency.agent.post(path, { offerId: offer.id, ...STAY, ...stay }),
    options: async () => (await agency.agent.get(path)).body.options,
  };
}

/** An attention card's count, which must agree with the list that the card opens. */
export async function countOf(user, attention, filters = {}) {
  const count = (await user.get("/reservations/attention", filters)).body[attention];
  expect((await user.get("/reservations", { attention, ...filters })).body.items).toHaveLength(
    count
  );
  return count;
}
