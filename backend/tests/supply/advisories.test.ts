import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import { DAY, MINUTE } from "@staydesk/domain/common/dates";
import { expect, onTestFinished, test } from "vitest";
import { advisoriesOf } from "#core/supply/advisories";
import { fetchAdvisories, MAX_SOURCE_BYTES } from "#core/supply/advisorySource";
import { STAY, startAgency } from "../support/bookings";
import { startServer } from "../support/server";

const FRANCE = { score: 2.1, message: "Take care" };
const LIST = JSON.stringify([{ countryCode: "FR", ...FRANCE }]);

/** A source on loopback, whose `answer` a test can replace. */
async function startSource() {
  const source = { calls: 0, url: "", answer: (response) => response.end(LIST) };
  const server = createServer((_request, response) => {
    source.calls++;
    source.answer(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close().closeAllConnections());
  return Object.assign(source, { url: `http://127.0.0.1:${server.address().port}/` });
}

async function startWithSource() {
  const source = await startSource();
  const agency = await startAgency({ env: { ADVISORY_SOURCE: source.url } });
  return { ...agency, source, advisories: advisoriesOf(agency.server.platform) };
}

test("a file is a source, and a country that it leaves out has no advisory", async () => {
  const file = fileURLToPath(new URL("../../../examples/advisories.json", import.meta.url));
  const server = await startServer({ env: { ADVISORY_SOURCE: file } });
  await server.runJobs();

  expect(advisoriesOf(server.platform).of("JP")).toMatchObject({ score: 1.2 });
  expect(advisoriesOf(server.platform).of("PL")).toBeUndefined();
});

test("the source is asked once at a time, and again after 24 hours", async () => {
  const { server, source, advisories } = await startWithSource();
  await Promise.all([advisories.refresh(), advisories.refresh()]);
  server.advance(DAY - 1);
  await advisories.refresh();
  expect([source.calls, advisories.of("FR")]).toEqual([1, FRANCE]);

  server.advance(1);
  await advisories.refresh();
  expect([source.calls, advisories.of("FR")]).toEqual([2, FRANCE]);
});

test("a restart reads the source again, and shows what is stored until it answers", async () => {
  const { server, source, advisories } = await startWithSource();
  await advisories.refresh();

  source.answer = (response) => response.writeHead(500).end();
  const restarted = advisoriesOf({ ...server.platform });
  await restarted.refresh();
  expect(restarted.of("FR")).toEqual(FRANCE);

  source.answer = (response) => response.end(LIST.replace("2.1", "4.8"));
  server.advance(5 * MINUTE);
  await restarted.refresh();
  expect(restarted.of("FR")).toMatchObject({ score: 4.8 });
});

test("stale data is hidden while the source fails, and returns with it", async () => {
  const { server, source, advisories } = await startWithSource();
  const working = source.answer;
  await advisories.refresh();
  source.answer = (response) => response.writeHead(500).end();
  server.advance(DAY);
  await advisories.refresh();
  await advisories.refresh();
  expect([source.calls, advisories.of("FR")]).toEqual([2, undefined]);

  source.answer = working;
  server.advance(5 * MINUTE);
  await advisories.refresh();
  expect(advisories.of("FR")).toEqual(FRANCE);
});

test("a search answers while the source hangs", async () => {
  const { agent, source, advisories } = await startWithSource();
  const asked = new Promise((resolve) => (source.answer = resolve));
  const refreshed = advisories.refresh();
  const hanging = await asked;

  const { body } = await agent.get("/hotels/search", { destination: "Paris", ...STAY });

  expect(body.items).toEqual([expect.not.objectContaining({ advisory: expect.anything() })]);
  hanging.end(LIST);
  await refreshed;
});

test("a source that is slow, too large or malformed fails", async () => {
  const source = await startSource();
  const fetchAs = (body) => {
    source.answer = (response) => response.end(body);
    return fetchAdvisories(source.url);
  };
  await expect(fetchAs(LIST.padEnd(MAX_SOURCE_BYTES))).resolves.toHaveLength(1);
  await expect(fetchAs(LIST.padEnd(MAX_SOURCE_BYTES + 1))).rejects.toThrow("larger than");
  await expect(fetchAs(LIST.replace("2.1", "5.1"))).rejects.toThrow("score");
  await expect(fetchAs(LIST.replace("2.1", "null"))).rejects.toThrow("score");

  source.answer = (response) => response.write("[");
  await expect(fetchAdvisories(source.url, 50)).rejects.toThrow(/abort/i);
});
