import { notFound } from "@staydesk/domain/refusal";
import { createReservation, findAttempt } from "@staydesk/domain/reservations/endpoints";
import { act, renderHook } from "@testing-library/react-native";
import { useAction } from "@/hooks/useAction";
import { createBooker, useBookingAttemptStore } from "@/stores/bookingAttempt";
import { signOutByHand } from "@/stores/signIn";
import { sampleBooking } from "../support/standIn/reservations";
import { people } from "../support/standIn/world";
import { restartStores, signInAs, startStores } from "../support/startStores";

const recovered = () => useBookingAttemptStore.getState().recovered;
const confirm = (changes) => book({ body: sampleBooking(changes) }).catch((error) => error);

let server, book;
beforeEach(async () => {
  server = await startStores();
  book = createBooker();
});

async function confirmAnd(forcedReply) {
  server.force(forcedReply, { on: createReservation, times: 1 });
  expect((await confirm()).code).toBe("unreachable");
}

test("a double tap books once", async () => {
  const { result } = renderHook(() => useAction(book));
  const tap = () => result.current.run({ body: sampleBooking() });
  await act(() => Promise.all([tap(), tap()]));

  expect(server.callsTo(createReservation)).toHaveLength(1);
});

test("a retry after a lost reply gives the reservation that was made", async () => {
  await confirmAnd("lost");
  const { reservation, earlier } = await confirm();

  expect(server.world.reservations.map(({ id }) => id)).toEqual([reservation.id]);
  expect(earlier).toBe(false);
});

test("a different Confirm after a lost reply reports the first and books nothing", async () => {
  await confirmAnd("lost");
  const { reservation, earlier } = await confirm({ notes: "Changed my mind" });

  expect([earlier, reservation.notes, server.world.reservations.length]).toEqual([true, "", 1]);
});

test("a lost Confirm that arrives after the look-up still books only once", async () => {
  await confirmAnd("lost");
  const [{ idempotencyKey }] = server.callsTo(createReservation);
  server.force(() => Promise.reject(notFound()), { on: findAttempt, times: 1 });

  expect((await confirm({ notes: "Changed my mind" })).earlier).toBe(true);
  expect(server.callsTo(createReservation)[1].idempotencyKey).toBe(idempotencyKey);
  expect(server.world.reservations).toHaveLength(1);
});

test("two answered Confirms of the same stay are two reservations", async () => {
  await confirm();
  await confirm();
  expect(server.world.reservations).toHaveLength(2);
});

test("a restart looks up a lost reply", async () => {
  await confirmAnd("lost");
  await restartStores(server);
  expect(recovered().id).toBe(server.world.reservations[0].id);
});

test("the same booking, typed again after a restart, is the one that was made", async () => {
  await confirmAnd("lost");
  await restartStores(server);
  book = createBooker();

  expect((await confirm()).earlier).toBe(false);
  expect(server.world.reservations).toHaveLength(1);
});

test("a Confirm that never arrived is not taken for another form's booking", async () => {
  await confirmAnd("unreachable");
  await createBooker()({ body: sampleBooking({ notes: "Another trip" }) });

  expect((await confirm()).earlier).toBe(true);
  expect((await confirm()).reservation.notes).toBe("");
});

test("a restart never replays a Confirm that did not arrive", async () => {
  await confirmAnd("unreachable");
  await restartStores(server);

  expect(server.callsTo(findAttempt)).toHaveLength(1);
  expect([recovered(), server.world.reservations]).toEqual([undefined, []]);
});

test("the key outlives a sign-out, and only its owner looks it up", async () => {
  await confirmAnd("lost");
  await signOutByHand();
  await signInAs(server, people.colleague);
  expect([recovered(), server.callsTo(findAttempt)]).toEqual([undefined, []]);

  await signInAs(server, people.agent);
  expect(recovered().id).toBe(server.world.reservations[0].id);
});
