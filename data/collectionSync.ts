import type { SaveQueue } from "./saveQueue";
import { getCollectionPrefix, type CollectionName } from "./storageKeys";
import type { VersionedStorage } from "./versionedStorage";

export type DocumentsById<Document> = Readonly<Record<string, Document>>;

export interface DocumentCodec<Document> {
  readonly collection: CollectionName;
  encodeDocument(document: Document): unknown;
  /** Throws if `data` is invalid. */
  decodeDocument(data: unknown, id: string): Document;
}

/** Access to the part of a store that holds a collection. */
export interface CollectionBinding<Document> {
  getDocuments(): DocumentsById<Document>;
  setDocuments(documents: DocumentsById<Document>): void;
  subscribe(listener: () => void): () => void;
}

/**
 * Loads a collection, stored as one key per document, into `binding`. From then on it saves each
 * changed document and loads each one that another browser tab changed.
 */
export async function syncCollection<Document>(
  storage: VersionedStorage,
  queue: SaveQueue,
  codec: DocumentCodec<Document>,
  binding: CollectionBinding<Document>,
): Promise<void> {
  const prefix = getCollectionPrefix(codec.collection);
  let syncedDocuments = binding.getDocuments();

  async function loadDocuments(ids: readonly string[]): Promise<void> {
    // One read per key: on Android, one unreadable row rejects a whole batched read.
    const entries = await Promise.all(
      ids.map(async (id) => ({
        id,
        result: await storage.readValue(prefix + id, (data) => codec.decodeDocument(data, id)),
      })),
    );
    const documents = { ...binding.getDocuments() };
    for (const { id, result } of entries) {
      // A change that was made during the read is based on the stale document.
      queue.cancelJob(prefix + id);
      if (result.status === "found") documents[id] = result.value;
      else delete documents[id];
    }
    syncedDocuments = documents;
    binding.setDocuments(documents);
  }

  function saveChangedDocuments(): void {
    const previousDocuments = syncedDocuments;
    syncedDocuments = binding.getDocuments();
    for (const id of Object.keys({ ...previousDocuments, ...syncedDocuments })) {
      const key = prefix + id;
      const document = syncedDocuments[id];
      if (document === previousDocuments[id] || storage.hasReadFailure(key)) continue;
      queue.enqueueJob(key, () =>
        document === undefined
          ? storage.removeValue(key)
          : storage.writeValue(key, codec.encodeDocument(document)),
      );
    }
  }

  storage.subscribeToStaleKeys(prefix, (id) => {
    queue.cancelJob(prefix + id);
    void queue.runExclusive(() => loadDocuments([id]));
  });
  await queue.runExclusive(async () => loadDocuments(await storage.listKeySuffixes(prefix)));
  binding.subscribe(saveChangedDocuments);
}
