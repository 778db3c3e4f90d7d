import { expect, test } from "vitest";
import {
  expectExactBooks,
  keepConfirming,
  PROCESS_TEST,
  spawnServer,
  startLiveAgency,
} from "../faults/support";
import { startCluster } from "./cluster";

test("a restart or crash of PostgreSQL under load costs only 503s", PROCESS_TEST, async () => {
  const cluster = await startCluster();
  const env = { DATABASE_URL: cluster.url };
  const { server, agent, offer } = await startLiveAgency({ allotment: 1_000_000, env });
  const client = (await spawnServer(server.environment)).as(agent);
  const load = keepConfirming((key) => client.confirm(offer, key));

  for (const signal of ["SIGINT", "SIGQUIT"]) {
    await load.booked(10);
    await cluster.stop(signal);
    for (const reply of [await client.search(), await client.get("/health")]) {
      expect(reply).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
    }
    await cluster.start();
  }
  await load.booked(10);
  await load.stop();

  expect(new Set(load.failures)).toEqual(new Set([503]));
  expect(await client.search()).toMatchObject({ status: 200, body: { total: 1 } });
  await expectExactBooks(server, load.acknowledged);
});
