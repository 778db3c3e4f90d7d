import { refreshTokens } from "@staydesk/domain/accounts/signInEndpoints";
import { SECOND } from "@staydesk/domain/common/dates";
import {
  createReservation,
  editReservation,
  getReservation,
  listReservations,
} from "@staydesk/domain/reservations/endpoints";
import { act, renderHook } from "@testing-library/react-native";
import { useMutation } from "@/hooks/useMutation";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useQuery } from "@/hooks/useQuery";
import { encryptedStorage } from "@/services/encryptedStorage";
import { signOutByHand } from "@/stores/signIn";
import { device, readableStorage } from "../support/device";
import { advance, setOnline, settle } from "../support/settle";
import { expireAccessTokens } from "../support/standIn/accounts";
import { sampleBooking } from "../support/standIn/reservations";
import { people } from "../support/standIn/world";
import { restartStores, signInAs, startStores } from "../support/startStores";

let server, params;
beforeEach(async () => {
  server = await startStores();
  const { id } = await server.as(people.agent)(createReservation, { body: sampleBooking() });
  params = { id };
});

async function show(useHook, initialProps) {
  const view = renderHook(useHook, { initialProps });
  await settle();
  return view;
}

const useDetail = () => useQuery(getReservation, { params });
const useEditor = () => ({ detail: useDetail(), edit: useMutation(editReservation) });

async function saveNotes({ current }, notes) {
  const outcome = await act(() => current.edit.run({ params, body: { version: 1, notes } }));
  await settle();
  return outcome;
}

describe("a query", () => {
  test("keeps its data when a refresh fails, and loads again on reconnect", async () => {
    const { result } = await show(useDetail);
    server.force("unreachable");
    await act(result.current.refresh);
    expect(result.current).toMatchObject({ status: "ready", data: params });

    server.world.reservations[0].notes = "Late arrival";
    server.heal();
    await advance(5 * SECOND);
    expect(result.current).toMatchObject({ data: { notes: "Late arrival" }, error: undefined });
  });

  test("draws nothing again for a reload that brings nothing new", async () => {
    const draw = jest.fn(() => useQuery(getReservation, { params }, { pollEvery: SECOND }));
    await show(draw);
    draw.mockClear();
    await advance(3 * SECOND);
    expect([server.callsTo(getReservation).length, draw.mock.calls.length]).toEqual([4, 0]);
  });

  test("whose 401 comes after the token was renewed does not renew it again", async () => {
    expireAccessTokens(server.world);
    const late = (answer) => new Promise((go) => setTimeout(go, SECOND)).then(answer);
    server.force(late, { on: getReservation, times: 1 });
    const { result } = await show(useDetail);
    await show(() => useQuery(listReservations, { query: {} }));
    await advance(SECOND);
    expect([result.current.status, server.callsTo(refreshTokens).length]).toEqual(["ready", 1]);
  });

  test("withdraws a record that the user may no longer see", async () => {
    const { result } = await show(useDetail);
    server.world.reservations.length = 0;
    await act(result.current.refresh);
    expect(result.current).toMatchObject({ status: "error", data: undefined });
  });

  test("takes a reply of the wrong shape for an error", async () => {
    server.on(getReservation, () => ({ id: 7 }));
    const { result } = await show(useDetail);
    expect([result.current.status, result.current.error.code]).toEqual(["error", "bad_reply"]);
  });

  test("polls without counting as activity, and not in the background", async () => {
    await show(() => useQuery(getReservation, { params }, { pollEvery: SECOND }));
    await advance(SECOND);
    device.setAppState("background");
    await advance(SECOND);
    const inBackground = server.callsTo(getReservation).map(({ background }) => background);
    expect(inBackground).toEqual([false, true]);
  });

  test("keeps the previous rows while a new search loads", async () => {
    const useSearch = (q) =>
      usePagedQuery(listReservations, { query: { q } }, { keepPrevious: true });
    const { result, rerender } = await show(useSearch, "greta");
    rerender("nobody");
    expect(result.current).toMatchObject({ items: [params], isPrevious: true });
    await settle();
    expect(result.current).toMatchObject({ items: [], isPrevious: false });
  });

  test("in pages keeps them all through a reload", async () => {
    const [first] = server.world.reservations;
    server.world.reservations = Array.from({ length: 120 }, (_, n) => ({ ...first, id: `${n}` }));
    const { result } = await show(() => usePagedQuery(listReservations, { query: {} }));
    await act(() => Promise.all([result.current.loadMore(), result.current.loadMore()]));
    await act(result.current.refresh);
    expect([result.current.items.length, result.current.hasMore]).toEqual([100, true]);

    await act(result.current.loadMore);
    expect([result.current.items.length, result.current.hasMore]).toEqual([120, false]);
  });
});

describe("a save", () => {
  test("is not undone by a load that began before it", async () => {
    const { result } = await show(useEditor);
    const delayed = async (answer) => {
      const reply = structuredClone(await answer());
      return new Promise((resolve) => setTimeout(resolve, SECOND, reply));
    };
    server.force(delayed, { on: getReservation, times: 1 });
    act(() => void result.current.detail.refresh());
    await settle();
    await saveNotes(result, "Mine");
    await advance(SECOND);
    expect(result.current.detail.data.notes).toBe("Mine");
  });

  test("that is tapped twice is sent once", async () => {
    const { result } = await show(useEditor);
    const input = { params, body: { version: 1, notes: "Mine" } };
    await act(() => Promise.all([input, input].map(result.current.edit.run)));
    expect(server.callsTo(editReservation)).toHaveLength(1);
  });

  test("that meets a colleague's change reloads the record", async () => {
    const { result } = await show(useEditor);
    const body = { version: 1, notes: "Theirs" };
    await server.as(people.colleague)(editReservation, { params, body });

    expect((await saveNotes(result, "Mine")).error.code).toBe("version_conflict");
    expect(result.current.detail.data.notes).toBe("Theirs");
  });

  test("tried again after a lost reply is not taken for a colleague's change", async () => {
    const { result } = await show(useEditor);
    server.force("lost", { on: editReservation, times: 1 });

    expect((await saveNotes(result, "Mine")).ok).toBe(false);
    expect((await saveNotes(result, "Mine")).reply.version).toBe(2);
  });
});

describe("the offline copy", () => {
  beforeEach(async () => {
    const { unmount } = await show(useDetail);
    await advance(SECOND);
    unmount();
    await setOnline(false);
    server.force("unreachable");
  });

  test("is readable after a restart", async () => {
    await restartStores(server);
    expect((await show(useDetail)).result.current.data.leadGuest).toBe("Greta Guest");
  });

  test("leaves no readable name or token outside the secure store", () => {
    const { accessToken, refreshToken } = server.world.signIns[0];
    expect(device.storage.has("staydesk.cache")).toBe(true);
    expect(readableStorage()).not.toMatch(
      RegExp(`Greta|Agent|Sample|${accessToken}|${refreshToken}`)
    );
  });

  test("counts as absent when damaged", async () => {
    device.storage.set("staydesk.cache", btoa("x".repeat(100)));
    await restartStores(server);
    expect((await show(useDetail)).result.current.status).toBe("offline");
  });

  test.each([
    ["a record of another shape", people.agent, () => ({ id: 7 })],
    ["another user's record", people.colleague, (data) => data],
  ])("does not show %s", async (_, { id: userId }, change) => {
    const { entries } = JSON.parse(await encryptedStorage.read("cache"));
    Object.values(entries).forEach((entry) => (entry.data = change(entry.data)));
    await encryptedStorage.write("cache", JSON.stringify({ userId, entries }));
    await restartStores(server);
    expect((await show(useDetail)).result.current.status).toBe("offline");
  });

  test("is wiped by a sign-out, so the next user sees nothing", async () => {
    await signOutByHand();
    expect([...device.secureStore.keys(), ...device.storage.keys()]).toEqual([]);
    await signInAs(server, people.colleague);
    expect((await show(useDetail)).result.current.status).toBe("offline");
  });
});
