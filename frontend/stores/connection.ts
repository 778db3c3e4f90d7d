import { SECOND } from "@staydesk/domain/common/dates";
import { getHealth } from "@staydesk/domain/common/health";
import { create } from "zustand";
import type { ApiClient } from "@/api/apiClient";
import { CallFailure, hasCode } from "@/api/errors";
import { watchNetwork } from "@/services/network";

const PROBE_INTERVAL = 3 * SECOND;

interface Connection {
  client?: ApiClient;
  hasNetwork: boolean;
  /** A phone can be on Wi-Fi that leads nowhere, which only a failed call reveals. */
  serverAnswers: boolean;
}

export const useConnectionStore = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export const isOnline = ({ hasNetwork, serverAnswers } = useConnectionStore.getState()) =>
  hasNetwork && serverAnswers;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

function probeSoon() {
  if (!useConnectionStore.getState().client) return;
  nextProbe ??= setTimeout(() => {
    nextProbe = undefined;
    if (useConnectionStore.getState().hasNetwork) void probe();
  }, PROBE_INTERVAL);
}

/** Asks the server whether it is there, and keeps asking until it is. */
async function probe() {
  try {
    await reach((client) => client.call(getHealth, {}));
  } catch {
    useConnectionStore.setState({ serverAnswers: false });
    probeSoon();
  }
}

/** Makes a call, and learns from it whether the server can be reached. */
export async function reach<Reply>(call: (client: ApiClient) => Promise<Reply>): Promise<Reply> {
  const { client } = useConnectionStore.getState();
  if (!client) throw new CallFailure("unreachable");
  try {
    const reply = await call(client);
    useConnectionStore.setState({ serverAnswers: true });
    return reply;
  } catch (error) {
    if (hasCode(error, "unreachable")) useConnectionStore.setState({ serverAnswers: false });
    if (hasCode(error, "unreachable") || hasCode(error, "timeout")) probeSoon();
    throw error;
  }
}

export function connectTo(client: ApiClient) {
  useConnectionStore.setState({ client });
  const stopWatching = watchNetwork((hasNetwork) => {
    useConnectionStore.setState({ hasNetwork });
    if (hasNetwork && !isOnline()) void probe();
  });
  return () => {
    stopWatching();
    clearTimeout(nextProbe);
    nextProbe = undefined;
    useConnectionStore.setState(useConnectionStore.getInitialState(), true);
  };
}

export const watchReconnect = (onReconnect: () => void) =>
  useConnectionStore.subscribe((now, before) => {
    if (isOnline(now) && !isOnline(before)) onReconnect();
  });
