import type { KeyValueStorage } from "@/data/keyValueStorage";
import { sum } from "d3-array";

/** Storage that is slow, full, unreadable or cut off on request. Two tabs share their `values`. */
export class FaultyStorage implements KeyValueStorage {
  /** A write that would exceed this rejects. */
  capacityBytes = 5_000_000;
  /** At 0, writes and removals have no effect, as if the process had been killed. */
  remainingWriteCount = Infinity;
  /** Every operation waits for this promise first. */
  latency: Promise<unknown> = Promise.resolve();
  isReadFailing: (key: string) => boolean = () => false;
  private readonly listeners = new Set<(key: string) => void>();

  constructor(readonly values = new Map<string, string>()) {}

  async listKeys(): Promise<string[]> {
    await this.latency;
    return [...this.values.keys()];
  }

  async readValue(key: string): Promise<string | null> {
    await this.latency;
    if (this.isReadFailing(key)) throw new Error(`Reading ${key} failed`);
    return this.values.get(key) ?? null;
  }

  async writeValue(key: string, value: string): Promise<void> {
    await this.latency;
    if (countStoredBytes(new Map(this.values).set(key, value)) > this.capacityBytes) {
      throw new Error(`Writing ${key} would exceed capacityBytes ${this.capacityBytes}`);
    }
    if (this.remainingWriteCount-- > 0) this.values.set(key, value);
  }

  async removeValue(key: string): Promise<void> {
    await this.latency;
    if (this.remainingWriteCount-- > 0) this.values.delete(key);
  }

  subscribeToExternalChanges(listener: (key: string) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Delivers the event that a browser sends when another tab changes `key`. */
  emitExternalChange(key: string): void {
    for (const listener of this.listeners) listener(key);
  }
}

export function countStoredBytes(values: ReadonlyMap<string, string>): number {
  return sum(values, ([key, value]) => key.length + value.length);
}
