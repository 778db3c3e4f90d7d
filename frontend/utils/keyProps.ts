import { Platform } from "react-native";

type KeyHandlers = Partial<Record<string, () => void>>;

/** Props that make a view answer keys, named as in `KeyboardEvent.key`, while it holds the focus. */
export function keyProps(handlers: KeyHandlers): object {
  if (Platform.OS !== "web") return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
