import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import { plainStorage } from "./plainStorage";
import { secureStore } from "./secureStore";

async function keyFor(name: string) {
  const stored = await secureStore.read(`key.${name}`);
  if (stored) return AESEncryptionKey.import(stored, "hex");
  const key = await AESEncryptionKey.generate();
  await secureStore.write(`key.${name}`, await key.encoded("hex"));
  return key;
}

/** AES-GCM. Each name has a key of its own in the secure store, which goes when the value does. */
export const encryptedStorage = {
  async read(name: string): Promise<string | null> {
    const stored = await plainStorage.read(name);
    if (stored === null) return null;
    // The types allow base64 here, but Android's module takes only bytes.
    const sealed = AESSealedData.fromCombined(
      Uint8Array.from(atob(stored), (character) => character.charCodeAt(0))
    );
    return new TextDecoder().decode(await aesDecryptAsync(sealed, await keyFor(name)));
  },

  async write(name: string, text: string) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await keyFor(name));
    await plainStorage.write(name, await sealed.combined("base64"));
  },

  async remove(name: string) {
    await secureStore.remove(`key.${name}`);
    await plainStorage.remove(name);
  },
};
