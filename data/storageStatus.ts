import { createStore, type StoreApi } from "zustand/vanilla";

export type ReadFailure = "unreadable" | "newerFormat";

export interface StorageStatus {
  readonly isSaveFailing: boolean;
  /** Stored values that could not be opened, by key. They are never overwritten. */
  readonly readFailures: Readonly<Record<string, ReadFailure>>;
  readonly usedBytes: number;
  readonly capacityBytes: number | null;
}

export type StorageStatusStore = StoreApi<StorageStatus>;

export function createStorageStatusStore(capacityBytes: number | null): StorageStatusStore {
  return createStore<StorageStatus>(() => ({
    isSaveFailing: false,
    readFailures: {},
    usedBytes: 0,
    capacityBytes,
  }));
}

/** At this fraction of the smallest capacity, five boards of maximum size still fit. */
const FILLING_THRESHOLD = 0.8;

export function isStorageFilling({ usedBytes, capacityBytes }: StorageStatus): boolean {
  return capacityBytes !== null && usedBytes >= capacityBytes * FILLING_THRESHOLD;
}
