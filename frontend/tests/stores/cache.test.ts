import { SECOND } from "@staydesk/domain/common/dates";
import { putInCache, useCacheStore } from "@/stores/cache";
import { advance } from "../support/settle";
import { restartStores, startStores } from "../support/startStores";

const kept = () => Object.keys(useCacheStore.getState().entries);

function load(urls, data = "") {
  for (const url of urls) {
    putInCache(url, data);
    jest.advanceTimersByTime(1);
  }
}

const numbered = (prefix, length) => Array.from({ length }, (_, index) => prefix + index);

test("the last 300 records are kept, however many searches follow", async () => {
  await startStores();
  load(numbered("/requests/", 301));
  load(numbered("/requests?q=", 400));

  expect(kept()).toContain("/requests/1");
  expect(kept()).not.toContain("/requests/0");
});

test("the offline copy keeps the latest records that Android can read back, and no search", async () => {
  const server = await startStores();
  load(numbered("/requests/", 3), "x".repeat(400_000));
  load(["/hotels/search?destination=paris", "/requests?q=greta"]);
  await advance(SECOND);
  await restartStores(server);

  expect(kept()).toEqual(["/requests/2", "/requests/1"]);
});
