import {
  getMe,
  refreshTokens,
  sendHeartbeat,
  signIn,
  signOut,
} from "@staydesk/domain/accounts/signInEndpoints";
import { IDLE_LIMIT } from "@staydesk/domain/accounts/signInLimits";
import { MINUTE, SECOND } from "@staydesk/domain/common/dates";
import { getHealth } from "@staydesk/domain/common/health";
import { Refusal } from "@staydesk/domain/refusal";
import { noteActivity, useActivityStore } from "@/stores/activity";
import { isOnline } from "@/stores/connection";
import { callServer } from "@/stores/server";
import { useSessionStore } from "@/stores/session";
import { signOutByHand } from "@/stores/signIn";
import { device } from "../support/device";
import { advance, settle } from "../support/settle";
import { expireAccessTokens } from "../support/standIn/accounts";
import { people } from "../support/standIn/world";
import { restartStores, signInAs, startStores } from "../support/startStores";

const session = useSessionStore.getState;
const askWhoIAm = () => callServer(getMe, {}).catch((error) => error);

let server;
beforeEach(async () => {
  server = await startStores();
});

describe("a 401", () => {
  test("on five calls together makes one refresh and gives five answers", async () => {
    expireAccessTokens(server.world);
    const answers = await Promise.all(Array.from({ length: 5 }, askWhoIAm));

    expect(answers.map(({ user }) => user.id)).toEqual(Array(5).fill(people.agent.id));
    expect(server.callsTo(refreshTokens)).toHaveLength(1);
    expect(session().status).toBe("signedIn");
  });

  test("leaves the rotated tokens for the next launch", async () => {
    expireAccessTokens(server.world);
    await askWhoIAm();
    expireAccessTokens(server.world);
    await restartStores(server);

    expect(server.callsTo(refreshTokens)).toHaveLength(2);
    expect(session().status).toBe("signedIn");
  });

  test("on the one retry signs out", async () => {
    server.force(() => Promise.reject(new Refusal("token_expired")), { on: getMe });
    await askWhoIAm();

    expect(server.callsTo(getMe)).toHaveLength(2);
    expect(session()).toMatchObject({ status: "signedOut", endReason: "expired" });
  });

  test("whose refresh does not get through signs nobody out", async () => {
    expireAccessTokens(server.world);
    server.force("unreachable", { on: refreshTokens, times: 1 });

    expect((await askWhoIAm()).code).toBe("unreachable");
    expect((await askWhoIAm()).user.id).toBe(people.agent.id);
  });

  test("for a wrong password is not refreshed", async () => {
    const body = { email: people.agent.email, password: "wrong" };
    await expect(callServer(signIn, { body })).rejects.toThrow("Wrong e-mail or password");
    expect(server.callsTo(refreshTokens)).toEqual([]);
  });
});

test("a promotion reaches an app that stays open", async () => {
  const server = await startStores();
  server.world.users.find(({ id }) => id === people.agent.id).role = "admin";
  await advance(20 * SECOND);
  expect(session().me.user.role).toBe("admin");
});

test("an admin's action that is refused brings the user's role up to date", async () => {
  await signInAs(server, people.admin);
  server.world.users.find(({ id }) => id === people.admin.id).role = "agent";
  server.force(() => Promise.reject(new Refusal("admin_required")), { times: 1 });
  await callServer(sendHeartbeat, {}).catch(settle);

  expect(session().me.user.role).toBe("agent");
});

describe("the end of a sign-in", () => {
  test("follows a 403, and leaves nothing on the device", async () => {
    server.force("restricted");
    await askWhoIAm();
    await settle();

    expect(session()).toMatchObject({ status: "signedOut", endReason: "restricted" });
    expect([...device.secureStore.keys(), ...device.storage.keys()]).toEqual([]);
  });

  test("by hand reaches the server even with an expired token", async () => {
    expireAccessTokens(server.world);
    await signOutByHand();

    expect(server.callsTo(signOut)).toHaveLength(2);
    expect(server.world.signIns.every(({ spent }) => spent)).toBe(true);
  });

  test("drops a late reply, and a late 403 spares the next user", async () => {
    const later = (answer) => new Promise((resolve) => setTimeout(resolve, SECOND)).then(answer);
    server.force(later, { on: getMe, times: 1 });
    server.force(() => later(() => Promise.reject(new Refusal("access_restricted"))), { times: 1 });
    const lateReplies = Promise.all([askWhoIAm(), askWhoIAm()]);
    await signInAs(server, people.colleague);
    await advance(SECOND);

    expect((await lateReplies).map(({ code }) => code)).toEqual(["signed_out", "signed_out"]);
    expect(session()).toMatchObject({ status: "signedIn", me: { user: people.colleague } });
  });

  test("is not undone by tokens that outlive a reinstall", async () => {
    device.storage.clear();
    await restartStores(server);

    expect(session().status).toBe("signedOut");
    expect(device.secureStore.size).toBe(0);
  });
});

describe("a bad connection", () => {
  test("counts as offline until the server answers again", async () => {
    server.force("unreachable");
    await askWhoIAm();
    await advance(10 * SECOND);
    expect([isOnline(), session().status]).toEqual([false, "signedIn"]);

    server.heal();
    await advance(10 * SECOND);
    const probes = server.callsTo(getHealth).length;
    await advance(10 * SECOND);
    expect([isOnline(), server.callsTo(getHealth).length]).toEqual([true, probes]);
  });

  test("counts as offline when nothing answers in time", async () => {
    server.force("slow");
    void askWhoIAm();
    await advance(MINUTE);
    expect(isOnline()).toBe(false);
  });
});

describe("idleness", () => {
  const sleepThrough = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);

  test("warns in the last minute and signs out at 30", async () => {
    sleepThrough(IDLE_LIMIT - MINUTE - 2 * SECOND);
    await advance(SECOND);
    expect(useActivityStore.getState().secondsLeft).toBeUndefined();
    await advance(SECOND);
    expect(useActivityStore.getState().secondsLeft).toBe(60);
    await advance(MINUTE - SECOND);
    expect(session().status).toBe("signedIn");
    await advance(SECOND);
    expect(session()).toMatchObject({ status: "signedOut", endReason: "idle" });
  });

  const wakings = {
    launch: () => restartStores(server),
    resume: () => device.setAppState("active"),
    "a touch": noteActivity,
  };
  describe.each(Object.keys(wakings))("is checked on %s, though no timer ran", (waking) => {
    test.each([
      [IDLE_LIMIT - 1, "signedIn"],
      [IDLE_LIMIT, "signedOut"],
    ])("after %d ms: %s", async (idle, status) => {
      sleepThrough(idle);
      await wakings[waking]();
      await settle();
      expect(session().status).toBe(status);
    });
  });

  test("starts afresh with input, also across a restart", async () => {
    sleepThrough(20 * MINUTE);
    noteActivity();
    sleepThrough(20 * MINUTE);
    await restartStores(server);
    expect(session().status).toBe("signedIn");
  });

  test("reports input once a minute, and nothing without input", async () => {
    for (let second = 0; second < 90; second += 10) {
      await advance(10 * SECOND);
      noteActivity();
    }
    expect(server.callsTo(sendHeartbeat)).toHaveLength(1);
    await advance(5 * MINUTE);
    expect(server.callsTo(sendHeartbeat)).toHaveLength(2);
  });

  test("sends a lost heartbeat again", async () => {
    sleepThrough(IDLE_LIMIT - MINUTE);
    server.force("unreachable", { on: sendHeartbeat, times: 1 });
    noteActivity();
    await advance(15 * SECOND);
    expect(server.callsTo(sendHeartbeat)).toHaveLength(2);
  });
});
