import { IDLE_LIMIT } from "@staydesk/domain/accounts/signInLimits";
import { MINUTE, SECOND } from "@staydesk/domain/common/dates";
import { addComment, createRequest, getRequest } from "@staydesk/domain/requests/endpoints";
import { Refusal } from "@staydesk/domain/refusal";
import { urlOf } from "@/api/wire";
import { cachedReply, putInCache } from "@/stores/cache";
import { queueComment, removeFromQueue, retryComment } from "@/stores/commentDelivery";
import { setDraft, useCommentDraftsStore } from "@/stores/commentDrafts";
import { useCommentQueueStore } from "@/stores/commentQueue";
import { signOutByHand } from "@/stores/signIn";
import { device, readableStorage } from "../support/device";
import { advance, setOnline, settle } from "../support/settle";
import { sampleRequest } from "../support/standIn/requests";
import { people } from "../support/standIn/world";
import { restartStores, signInAs, startStores } from "../support/startStores";

let server;
const queued = () => useCommentQueueStore.getState().comments;
const posted = () => server.world.requests[0].comments.map(({ body }) => body);
const refuseNext = (code) =>
  server.force(() => Promise.reject(new Refusal(code)), { on: addComment, times: 1 });

beforeEach(async () => {
  server = await startStores();
  const { id } = await server.as(people.agent)(createRequest, { body: sampleRequest() });
  await setOnline(false);
  await Promise.all([queueComment(id, "Call Greta"), queueComment(id, "Called her")]);
  await settle();
});

const BOTH = ["Call Greta", "Called her"];

test("comments arrive in order and once each, though the first reply is lost", async () => {
  server.force("lost", { on: addComment, times: 1 });
  await setOnline(true);
  expect([posted(), queued().length]).toEqual([["Call Greta"], 2]);

  await advance(5 * SECOND);
  expect([posted(), queued()]).toEqual([BOTH, []]);
});

test.each(["too_many_requests", "service_unavailable"])("all wait out %s", async (code) => {
  refuseNext(code);
  await setOnline(true);
  expect(posted()).toEqual([]);

  await advance(MINUTE);
  expect(posted()).toEqual(BOTH);
});

test("they are stored unreadably, and survive a restart", async () => {
  expect(readableStorage()).not.toContain("Greta");

  server.force("unreachable");
  await restartStores(server);
  expect(queued().map(({ body }) => body)).toEqual(BOTH);
  server.heal();
  await setOnline(true);
  expect(posted()).toEqual(BOTH);
});

test("after an idle sign-out, they wait for their author", async () => {
  jest.setSystemTime(Date.now() + IDLE_LIMIT);
  await advance(SECOND);
  await setOnline(true);
  await signInAs(server, people.colleague);
  await advance(MINUTE);
  expect([queued(), posted()]).toEqual([[], []]);

  await signOutByHand();
  await signInAs(server, people.agent);
  const authors = server.world.requests[0].comments.map(({ authorId }) => authorId);
  expect(authors).toEqual([people.agent.id, people.agent.id]);
});

test("signing out by hand drops them", async () => {
  await signOutByHand();
  await setOnline(true);
  await signInAs(server, people.agent);
  expect([queued(), posted()]).toEqual([[], []]);
});

test("one that a full device cannot store is still sent, after the others", async () => {
  const write = jest.spyOn(device.storage, "set").mockImplementation(() => {
    throw new Error("The disk is full");
  });
  await queueComment(queued()[0].requestId, "She agrees");
  await settle();
  write.mockRestore();
  await setOnline(true);
  expect([posted(), queued()]).toEqual([[...BOTH, "She agrees"], []]);
});

describe("a draft", () => {
  const drafts = useCommentDraftsStore.getState;
  beforeEach(async () => {
    setDraft("request", "Greta says");
    await settle();
  });

  test("is stored unreadably, and survives a restart", async () => {
    expect(readableStorage()).not.toContain("Greta");
    await restartStores(server);
    expect(drafts()).toEqual({ request: "Greta says" });
  });

  test("waits through an idle sign-out for its author alone", async () => {
    jest.setSystemTime(Date.now() + IDLE_LIMIT);
    await advance(SECOND);
    await signInAs(server, people.colleague);
    expect(drafts()).toEqual({});
    await signInAs(server, people.agent);
    expect(drafts()).toEqual({ request: "Greta says" });
  });

  test("is dropped by a sign-out by hand", async () => {
    await signOutByHand();
    await signInAs(server, people.agent);
    expect(drafts()).toEqual({});
  });
});

test("a sent one is in its thread before that has loaded again", async () => {
  const params = { id: queued()[0].requestId };
  const url = urlOf(getRequest, { params });
  putInCache(url, await server.as(people.agent)(getRequest, { params }));
  await setOnline(true);
  expect(cachedReply(getRequest, url).comments.map(({ body }) => body)).toEqual(BOTH);
});

describe.each(["not_found", "internal_error"])("a comment refused with %s", (code) => {
  beforeEach(async () => {
    refuseNext(code);
    await setOnline(true);
    await advance(MINUTE);
  });

  test("keeps its text and the reason, and holds up no other", () => {
    expect(queued()).toMatchObject([{ body: "Call Greta", refusal: expect.any(String) }]);
    expect(posted()).toEqual(["Called her"]);
  });

  test("can be retried", async () => {
    await retryComment(queued()[0].id);
    await settle();
    expect([queued(), posted()]).toEqual([[], ["Called her", "Call Greta"]]);
  });

  test("can be discarded for good", async () => {
    await removeFromQueue(queued()[0].id);
    await restartStores(server);
    expect([queued(), posted()]).toEqual([[], ["Called her"]]);
  });
});
