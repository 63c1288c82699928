import type { KeyValueStorage } from "@/data/keyValueStorage";

type StoredValues = Map<string, string>;

/** Storage that keeps its contents in `values`. Every operation waits for a promised map. */
export function createMemoryStorage(
  values: StoredValues | Promise<StoredValues> = new Map(),
): KeyValueStorage {
  return {
    capacityBytes: 5_000_000,
    listKeys: async () => [...(await values).keys()],
    readValue: async (key) => (await values).get(key) ?? null,
    writeValue: async (key, value) => void (await values).set(key, value),
    removeValue: async (key) => void (await values).delete(key),
    subscribeToExternalChanges: () => () => {},
  };
}
