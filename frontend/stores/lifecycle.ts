import { SECOND } from "@staydesk/domain/common/dates";
import type { ApiClient } from "@/api/apiClient";
import { isInForeground, watchResume } from "@/services/foreground";
import { watchOtherTabs } from "@/services/otherTabs";
import { watchPageInput } from "@/services/pageInput";
import { checkIdleTime, noteActivity } from "./activity";
import { recoverBooking, useBookingAttemptStore } from "./bookingAttempt";
import { closeCache, markCacheStale } from "./cache";
import { sendQueuedComments, sendWaitingComments } from "./commentDelivery";
import { loadDrafts } from "./commentDrafts";
import { useCommentQueueStore } from "./commentQueue";
import { connectTo, isOnline, watchReconnect } from "./connection";
import { refreshMe } from "./server";
import { signedInUserId, useSessionStore } from "./session";

/** Longer than a call may take, so that tries do not pile up behind a slow server. */
const CATCH_UP_INTERVAL = 20 * SECOND;

function finishUnansweredWork() {
  if (!signedInUserId()) return;
  void Promise.allSettled([sendQueuedComments(), isOnline() && recoverBooking()]);
}

function onUserChange() {
  useBookingAttemptStore.setState({ recovered: undefined });
  useCommentQueueStore.setState(useCommentQueueStore.getInitialState());
  void loadDrafts();
  finishUnansweredWork();
}

function onReconnect() {
  void refreshMe();
  finishUnansweredWork();
}

async function onResume() {
  await checkIdleTime();
  markCacheStale();
  if (isOnline()) onReconnect();
}

/** Ties the stores to the server, the device and the clock, until the returned function is called. */
export function startApp(client: ApiClient) {
  const timers = [
    setInterval(checkIdleTime, SECOND),
    setInterval(sendWaitingComments, CATCH_UP_INTERVAL),
    setInterval(() => isInForeground() && isOnline() && refreshMe(), CATCH_UP_INTERVAL),
  ];
  const watchers = [
    watchReconnect(onReconnect),
    watchResume(onResume),
    watchPageInput(noteActivity),
    watchOtherTabs(checkIdleTime),
    useSessionStore.subscribe((now, before) => {
      if (signedInUserId(now) !== signedInUserId(before)) onUserChange();
    }),
    connectTo(client),
  ];
  return () => {
    timers.forEach(clearInterval);
    watchers.forEach((stop) => stop());
    closeCache();
    useSessionStore.setState(({ epoch }) => ({ status: "starting", epoch: epoch + 1 }), true);
  };
}
