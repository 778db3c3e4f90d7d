import { expect, test } from "vitest";
import { expectExactBooks, keepConfirming, spawnServer, startLiveAgency } from "./support";

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

test(
  `kill -9, ${ROUNDS} times under retrying confirms, loses and doubles nothing`,
  { timeout: 60_000 * ROUNDS },
  async () => {
    const { server, agent, offer } = await startLiveAgency({ allotment: 1_000_000 });
    let running = await spawnServer(server.environment);
    const load = keepConfirming((key) => running.as(agent).confirm(offer, key));

    for (let round = 0; round < ROUNDS; round++) {
      await load.booked(5 + (round % 7));
      await running.stop("SIGKILL");
      server.setTime(Date.now());
      running = await spawnServer(server.environment);
    }
    await load.stop();

    expect(new Set(load.failures)).toEqual(new Set(["no reply"]));
    await expectExactBooks(server, load.acknowledged);
  }
);
