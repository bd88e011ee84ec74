import type { KeyValueStore } from "@chalkline/common/client/keyValueStore";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

/** A small JSON value in AsyncStorage that screens can subscribe to. */
export interface StoredValue<Value> {
  store: StoreApi<Value>;
  load: () => Promise<void>;
  /** Subscribers see the value at once; the promise covers the write. */
  set: (value: Value) => Promise<void>;
}

export const createStoredValue = <Value>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): StoredValue<Value> => {
  const store = createStore<Value>(() => defaultValue);
  return {
    store,
    load: async () => {
      const json = await storage.getItem(key);
      if (json !== null) store.setState(schema.parse(JSON.parse(json)), true);
    },
    set: (value) => {
      store.setState(value, true);
      return storage.setItem(key, JSON.stringify(value));
    },
  };
};
