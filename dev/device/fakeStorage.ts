import type { KeyValueStore } from "@chalkline/common/client/keyValueStore";

// Android's AsyncStorage cannot read an entry above about 2 MB.
const MAX_ENTRY_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStore {
  entries: Map<string, string>;
  /** While true, every `setItem` fails, as on a full disk. */
  isFull: boolean;
}

export const createFakeStorage = (): FakeStorage => {
  const entries = new Map<string, string>();
  const storage: FakeStorage = {
    entries,
    isFull: false,
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    multiGet: (keys) =>
      Promise.resolve(keys.map((key) => [key, entries.get(key) ?? null])),
    setItem: (key, value) => {
      if (storage.isFull)
        return Promise.reject(new Error("database or disk is full"));
      if (Buffer.byteLength(value) > MAX_ENTRY_BYTES)
        return Promise.reject(
          new Error(
            `entry ${key} exceeds MAX_ENTRY_BYTES (${MAX_ENTRY_BYTES})`,
          ),
        );
      entries.set(key, value);
      return Promise.resolve();
    },
    multiRemove: (keys) => {
      for (const key of keys) entries.delete(key);
      return Promise.resolve();
    },
  };
  return storage;
};
