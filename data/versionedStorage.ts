import * as z from "zod/mini";

import type { KeyValueStorage } from "./keyValueStorage";
import { APP_KEY_PREFIX } from "./storageKeys";
import type { ReadFailure, StorageStatusStore } from "./storageStatus";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  format: z.int().check(z.positive()),
  data: z.optional(z.unknown()),
});

type ReadResult<Value> =
  | { readonly status: "found"; readonly value: Value }
  | { readonly status: "missing" | ReadFailure };

/** Wraps each value with its format version, and reports sizes and read failures to `status`. */
export class VersionedStorage {
  private readonly sizesByKey = new Map<string, number>();
  private readonly staleKeyListeners: ((key: string) => void)[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly status: StorageStatusStore,
  ) {}

  /** Returns the remainder of each key that starts with `prefix`. */
  async listKeySuffixes(prefix: string): Promise<string[]> {
    const keys = await this.storage.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Never rejects. `decodeData` throws to signal invalid data. */
  async readValue<Value>(
    key: string,
    decodeData: (data: unknown) => Value,
  ): Promise<ReadResult<Value>> {
    const result = await this.decodeValue(key, decodeData).catch((): ReadResult<Value> => ({
      status: "unreadable",
    }));
    const { status } = result;
    this.setReadFailure(key, status === "found" || status === "missing" ? undefined : status);
    return result;
  }

  async writeValue(key: string, data: unknown): Promise<void> {
    const text = JSON.stringify({ format: FORMAT_VERSION, data });
    await this.storage.writeValue(key, text);
    this.recordSize(key, text);
  }

  async removeValue(key: string): Promise<void> {
    await this.storage.removeValue(key);
    this.recordSize(key, null);
    this.setReadFailure(key, undefined);
  }

  hasReadFailure(key: string): boolean {
    return key in this.status.getState().readFailures;
  }

  /**
   * Adds the values that start-up does not read, such as roll log pages, to `usedBytes`. It never
   * rejects, and leaves `readFailures` to the reads that open a value.
   */
  async measureUnreadValues(): Promise<void> {
    for (const suffix of await this.listKeySuffixes(APP_KEY_PREFIX).catch(() => [])) {
      const key = APP_KEY_PREFIX + suffix;
      if (!this.sizesByKey.has(key)) await this.readText(key).catch(() => null);
    }
  }

  /**
   * Reports the remainder of each key under `prefix` that must be read again, because another
   * browser tab changed it or `retryFailedReads` was called.
   */
  subscribeToStaleKeys(prefix: string, listener: (keySuffix: string) => void): void {
    const handleStaleKey = (key: string) => {
      if (key.startsWith(prefix)) listener(key.slice(prefix.length));
    };
    this.staleKeyListeners.push(handleStaleKey);
    this.storage.subscribeToExternalChanges(handleStaleKey);
  }

  retryFailedReads(): void {
    for (const key of Object.keys(this.status.getState().readFailures)) {
      for (const listener of this.staleKeyListeners) listener(key);
    }
  }

  private async readText(key: string): Promise<string | null> {
    const text = await this.storage.readValue(key);
    this.recordSize(key, text);
    return text;
  }

  private async decodeValue<Value>(
    key: string,
    decodeData: (data: unknown) => Value,
  ): Promise<ReadResult<Value>> {
    const text = await this.readText(key);
    if (text === null) return { status: "missing" };
    const { format, data } = envelopeSchema.parse(JSON.parse(text));
    if (format > FORMAT_VERSION) return { status: "newerFormat" };
    return { status: "found", value: decodeData(data) };
  }

  /** Sizes are string lengths: apart from names, all stored text is ASCII. */
  private recordSize(key: string, text: string | null): void {
    const size = text === null ? 0 : key.length + text.length;
    const growth = size - (this.sizesByKey.get(key) ?? 0);
    this.sizesByKey.set(key, size);
    if (growth !== 0) this.status.setState(({ usedBytes }) => ({ usedBytes: usedBytes + growth }));
  }

  private setReadFailure(key: string, failure: ReadFailure | undefined): void {
    const { [key]: previousFailure, ...otherFailures } = this.status.getState().readFailures;
    if (failure === previousFailure) return;
    this.status.setState({
      readFailures: failure ? { ...otherFailures, [key]: failure } : otherFailures,
    });
  }
}
