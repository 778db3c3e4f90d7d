import { SECOND } from "@staydesk/domain/common/dates";
import type { ApiClient } from "@/api/apiClient";
import { watchResume } from "@/services/foreground";
import { watchOtherTabs } from "@/services/otherTabs";
import { watchPageInput } from "@/services/pageInput";
import { checkIdleTime, noteActivity } from "./activity";
import { recoverBooking, useBookingAttemptStore } from "./bookingAttempt";
import { closeCache, markCacheStale } from "./cache";
import { connectTo, isOnline, watchReconnect } from "./connection";
import { signedInUserId, useSessionStore } from "./session";
import { refreshMe } from "./signIn";

function finishUnansweredWork() {
  if (signedInUserId() && isOnline()) void Promise.allSettled([recoverBooking()]);
}

function onUserChange() {
  useBookingAttemptStore.setState({ recovered: undefined, lastInput: undefined });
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
  const idleCheck = setInterval(checkIdleTime, SECOND);
  const watchers = [
    connectTo(client),
    watchReconnect(onReconnect),
    watchResume(onResume),
    watchPageInput(noteActivity),
    watchOtherTabs(checkIdleTime),
    useSessionStore.subscribe((now, before) => {
      if (signedInUserId(now) !== signedInUserId(before)) onUserChange();
    }),
  ];
  return () => {
    clearInterval(idleCheck);
    watchers.forEach((stop) => stop());
    closeCache();
    useSessionStore.setState(({ epoch }) => ({ status: "starting", epoch: epoch + 1 }), true);
  };
}
