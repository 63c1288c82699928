import type { Clock } from "@/core/clock";

import { syncCollection, type CollectionBinding, type DocumentCodec } from "./collectionSync";
import type { KeyValueStorage } from "./keyValueStorage";
import { RollLog } from "./rollLog";
import { SaveQueue } from "./saveQueue";
import { createStorageStatusStore, type StorageStatusStore } from "./storageStatus";
import { VersionedStorage } from "./versionedStorage";

export interface Persistence {
  readonly status: StorageStatusStore;
  readonly rollLog: RollLog;
  syncCollection<Document>(
    codec: DocumentCodec<Document>,
    binding: CollectionBinding<Document>,
  ): Promise<void>;
  measureUnreadValues(): Promise<void>;
  retryFailedReads(): void;
  waitUntilFlushed(): Promise<void>;
}

export function createPersistence(keyValueStorage: KeyValueStorage, clock: Clock): Persistence {
  const status = createStorageStatusStore(keyValueStorage.capacityBytes);
  const storage = new VersionedStorage(keyValueStorage, status);
  const queue = new SaveQueue(clock, status);
  return {
    status,
    rollLog: new RollLog(storage, queue, clock),
    syncCollection: (codec, binding) => syncCollection(storage, queue, codec, binding),
    measureUnreadValues: () => storage.measureUnreadValues(),
    retryFailedReads: () => storage.retryFailedReads(),
    waitUntilFlushed: () => queue.waitUntilFlushed(),
  };
}
