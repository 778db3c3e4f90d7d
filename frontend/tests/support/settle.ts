import { setImmediate } from "node:timers";
import { act } from "@testing-library/react-native";
import { device } from "./device";

/** Lets every answered call and stored value reach the screen. */
export const settle = () => act(() => new Promise((resolve) => setImmediate(resolve)));

export async function setOnline(isConnected) {
  await act(async () => device.setConnected(isConnected));
  await settle();
}

export async function advance(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await settle();
}
