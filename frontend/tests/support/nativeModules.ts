import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from "node:crypto";
import { device } from "./device";

export function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const asyncStorage = {
  getItem: async (name) => device.storage.get(name) ?? null,
  setItem: async (name, value) => void device.storage.set(name, value),
  removeItem: async (name) => void device.storage.delete(name),
};

export const secureStore = {
  getItemAsync: async (name) => device.secureStore.get(name) ?? null,
  async setItemAsync(name, value) {
    if (!/^[\w.-]+$/.test(name) || value.length > 2048) throw new Error(`Cannot store ${name}`);
    device.secureStore.set(name, value);
  },
  deleteItemAsync: async (name) => void device.secureStore.delete(name),
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: device.isConnected }),
  addNetworkStateListener: (listener) => listen(device.networkListeners, listener),
};

export const clipboard = {
  async setStringAsync(text) {
    device.clipboard = text;
    return true;
  },
};

export const sharing = { shareAsync: async (uri) => void device.shared.push(uri) };

export const fileSystem = {
  Paths: { cache: "file:///cache" },
  Directory: function (parent, name) {
    return {
      uri: `${parent}/${name}`,
      exists: device.files.size > 0,
      create() {},
      delete: () => device.files.clear(),
    };
  },
  File: function (folder, name) {
    const uri = `${folder.uri}/${name}`;
    return { uri, write: (bytes) => device.files.set(uri, bytes) };
  },
};

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const sealedOf = (bytes) => ({ bytes, combined: async (encoding) => bytes.toString(encoding) });

/** Real AES-GCM in the phones' layout: 12 bytes of nonce, the ciphertext, 16 bytes of tag. */
export const crypto = {
  randomUUID,
  getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  CryptoEncoding: { BASE64: "base64", HEX: "hex" },
  digestStringAsync: async (algorithm, text, { encoding = "hex" } = {}) =>
    createHash(algorithm).update(text).digest(encoding),
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (bytes) => sealedOf(Buffer.from(bytes)) },
  async aesEncryptAsync(plain, key) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv("aes-256-gcm", key.bytes, nonce);
    return sealedOf(
      Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()])
    );
  },
  async aesDecryptAsync({ bytes }, key) {
    const decipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, 12));
    decipher.setAuthTag(bytes.subarray(-16));
    return Uint8Array.from(
      Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()])
    );
  },
};
