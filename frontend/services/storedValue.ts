import type { z } from "zod";
import { inTurn } from "./inTurn";

interface TextStorage {
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** One value on the device. If it is damaged, or from a version with another shape, it is absent. */
export function storedValue<Value>(storage: TextStorage, name: string, schema: z.ZodType<Value>) {
  const read = () =>
    storage
      .read(name)
      .then((text) => (text === null ? undefined : schema.parse(JSON.parse(text))))
      .catch(() => undefined);
  const write = (value: Value) => storage.write(name, JSON.stringify(value));

  return {
    read: () => inTurn(name, read),
    write: (value: Value) => inTurn(name, () => write(value)),
    remove: () => inTurn(name, () => storage.remove(name)),
    /** Reads and writes as one step, so that no other change is lost. */
    update: (change: (value: Value | undefined) => Value) =>
      inTurn(name, async () => {
        const value = change(await read());
        await write(value);
        return value;
      }),
  };
}
