import { sendHeartbeat } from "@staydesk/domain/accounts/signInEndpoints";
import { IDLE_LIMIT } from "@staydesk/domain/accounts/signInLimits";
import { MINUTE, SECOND } from "@staydesk/domain/common/dates";
import { create } from "zustand";
import { isBrowser } from "@/services/platform";
import { isOnline } from "./connection";
import { callServer } from "./server";
import { endSession, leaveSession, signedInUserId, storedPresence } from "./session";

const WARNING_LENGTH = MINUTE;
const HEARTBEAT_INTERVAL = MINUTE;
const RESEND_DELAY = 3 * SECOND;
const STAMP_INTERVAL = SECOND;

interface Activity {
  activeAt: number;
  /** When the server last heard that the user is at work. */
  reportedAt: number;
  /** Set during the last minute before an idle sign-out. */
  secondsLeft?: number;
}

export const useActivityStore = create<Activity>(() => ({ activeAt: 0, reportedAt: 0 }));

export const startCountingIdleTime = (activeAt: number) =>
  useActivityStore.setState({ activeAt, reportedAt: activeAt, secondsLeft: undefined });

const idleTime = () => Date.now() - useActivityStore.getState().activeAt;

/** Input since the last heartbeat is reported late rather than never. */
function reportActivity() {
  const { activeAt, reportedAt } = useActivityStore.getState();
  const now = Date.now();
  if (activeAt <= reportedAt || now - reportedAt < HEARTBEAT_INTERVAL || !isOnline()) return;
  useActivityStore.setState({ reportedAt: now });
  callServer(sendHeartbeat, {}).catch(() => {
    setTimeout(() => useActivityStore.setState({ reportedAt }), RESEND_DELAY);
  });
}

/** Real input: a touch, a key or a scroll. It cannot revive a sign-in that has already run out. */
export function noteActivity() {
  const userId = signedInUserId();
  if (!userId || idleTime() < STAMP_INTERVAL) return;
  if (idleTime() >= IDLE_LIMIT) return void checkIdleTime();
  const activeAt = Date.now();
  useActivityStore.setState({ activeAt, secondsLeft: undefined });
  void Promise.allSettled([storedPresence.write({ userId, activeAt })]);
  reportActivity();
}

/** Work in any tab keeps them all signed in, and signing out of one ends them all. */
async function followOtherTabs() {
  const userId = signedInUserId();
  const presence = await storedPresence.read();
  if (!userId || signedInUserId() !== userId) return;
  if (presence?.userId !== userId) {
    return leaveSession(idleTime() >= IDLE_LIMIT ? "idle" : "expired");
  }
  if (presence.activeAt > useActivityStore.getState().activeAt) {
    startCountingIdleTime(presence.activeAt);
  }
}

/** Goes by the clock and not by a timer, because timers stop in the background. */
export async function checkIdleTime() {
  if (isBrowser) await followOtherTabs();
  if (!signedInUserId()) return;
  const timeLeft = IDLE_LIMIT - idleTime();
  if (timeLeft <= 0) return endSession("idle");
  if (timeLeft <= WARNING_LENGTH) {
    useActivityStore.setState({ secondsLeft: Math.ceil(timeLeft / SECOND) });
  }
  reportActivity();
}
