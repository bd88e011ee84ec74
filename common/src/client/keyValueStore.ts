import type { z } from "zod";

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

/**
 * Parses the JSON values of the keys that start with `prefix`, in key order.
 * A damaged value must not hide the others: it is reported, and copied to a
 * key that no later write replaces.
 */
export const readValuesByPrefix = async <Value>(
  storage: KeyValueStore,
  prefix: string,
  schema: z.ZodType<Value>,
  onError: (error: unknown) => void,
): Promise<Value[]> => {
  const keys = (await storage.getAllKeys())
    .filter((key) => key.startsWith(prefix))
    .sort();
  if (keys.length === 0) return [];

  const values: Value[] = [];
  for (const [key, json] of await storage.multiGet(keys)) {
    if (json === null) continue;
    try {
      values.push(schema.parse(JSON.parse(json)));
    } catch (cause) {
      onError(new Error(`the value of key ${key} cannot be parsed`, { cause }));
      await storage.setItem(`unparsable/${key}`, json).catch(onError);
    }
  }
  return values;
};
