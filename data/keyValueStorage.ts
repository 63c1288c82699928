/** The device's string storage. Any asynchronous method may reject. */
export interface KeyValueStorage {
  /** Total size that the platform allows, or null if it sets no limit. */
  readonly capacityBytes: number | null;
  listKeys(): Promise<readonly string[]>;
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
  /** Reports keys that another browser tab changed. Returns an unsubscribe function. */
  subscribeToExternalChanges(listener: (key: string) => void): () => void;
}
