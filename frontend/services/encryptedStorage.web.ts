interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const STORE = "sealed";

function inStore<Result>(act: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open("staydesk");
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, "readwrite");
      const request = act(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

/** AES-GCM, each value under a key of its own that scripts can use but never read. */
export const encryptedStorage = {
  async read(name: string): Promise<string | null> {
    const sealed = await inStore<Sealed | undefined>((store) => store.get(name));
    if (!sealed) return null;
    const { key, iv, data } = sealed;
    const bytes = await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, data);
    return new TextDecoder().decode(bytes);
  },

  async write(name: string, text: string) {
    const algorithm = { name: "AES-GCM", length: 256 };
    const key = await crypto.subtle.generateKey(algorithm, false, ["encrypt", "decrypt"]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const bytes = new TextEncoder().encode(text);
    const data = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, key, bytes);
    await inStore((store) => store.put({ key, iv, data } satisfies Sealed, name));
  },

  async remove(name: string) {
    await inStore((store) => store.delete(name));
  },
};
