/** The part of AsyncStorage that the client uses. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (
    keys: readonly string[],
  ) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Returns the values of the keys that start with `prefix`, in key order. */
export const readValuesByPrefix = async (
  storage: KeyValueStore,
  prefix: string,
): Promise<string[]> => {
  const keys = (await storage.getAllKeys())
    .filter((key) => key.startsWith(prefix))
    .sort();
  if (keys.length === 0) return [];
  const pairs = await storage.multiGet(keys);
  return pairs.map(([, value]) => value).filter((value) => value !== null);
};
