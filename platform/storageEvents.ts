import type { KeyValueStorage } from "@/data/keyValueStorage";

/** A phone runs one instance of the app, so its storage has no external changes. */
export const subscribeToExternalChanges: KeyValueStorage["subscribeToExternalChanges"] =
  () => () => {};
