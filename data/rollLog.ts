import { difference } from "d3-array";

import type { Clock } from "@/core/clock";
import type { RollRecord } from "@/domain/boards";

import { packRollRecord, unpackRollPage } from "./rollPageCodec";
import type { SaveQueue } from "./saveQueue";
import { getCollectionPrefix } from "./storageKeys";
import { createTimeSlicer } from "./timeSlicer";
import type { VersionedStorage } from "./versionedStorage";

/** A page of at least this many characters takes no more records. */
const FULL_PAGE_LENGTH = 16_000;
const KEY_PREFIX = getCollectionPrefix("rolls");

/** Changes to one board's log that are not in storage yet. */
interface UnsavedChanges {
  shouldClear: boolean;
  readonly records: RollRecord[];
}

function getBoardPrefix(boardId: string): string {
  return `${KEY_PREFIX}${boardId}:`;
}

/** The append-only log of each board's rolls. An append reads and writes only the last page. */
export class RollLog {
  private readonly unsavedChangesByBoardId = new Map<string, UnsavedChanges>();
  private readonly lastPageIndexByBoardId = new Map<string, number>();
  private readonly listeners = new Set<(boardId: string) => void>();
  private lastWrittenText = "";

  constructor(
    private readonly storage: VersionedStorage,
    private readonly queue: SaveQueue,
    private readonly clock: Clock,
  ) {
    storage.subscribeToStaleKeys(KEY_PREFIX, (keySuffix) => {
      const [boardId = ""] = keySuffix.split(":");
      this.lastPageIndexByBoardId.delete(boardId);
      // The read updates the size and the read failure of the page in the storage status.
      void queue.runExclusive(() => storage.readValue(KEY_PREFIX + keySuffix, unpackRollPage));
      this.notifyListeners(boardId);
    });
  }

  appendRecord(boardId: string, record: RollRecord): void {
    const changes = this.unsavedChangesByBoardId.get(boardId) ?? {
      shouldClear: false,
      records: [],
    };
    changes.records.push(record);
    this.enqueueChanges(boardId, changes);
  }

  clearRecords(boardId: string): void {
    this.enqueueChanges(boardId, { shouldClear: true, records: [] });
  }

  /** Returns the records of each board in turn, oldest first, including the unsaved ones. */
  async readRecords(...boardIds: string[]): Promise<RollRecord[]> {
    const pauseAfterSlice = createTimeSlicer(this.clock);
    const pages: RollRecord[][] = [];
    for (const boardId of boardIds) {
      // Only the last page can grow, so the others are read without holding up saves.
      const fullPageIndexes = (await this.listPageIndexes(boardId)).slice(0, -1);
      for (const pageIndex of fullPageIndexes) {
        pages.push(await this.readPage(boardId, pageIndex));
        await pauseAfterSlice();
      }
      await this.queue.runExclusive(async () => {
        for (const pageIndex of difference(await this.listPageIndexes(boardId), fullPageIndexes)) {
          pages.push(await this.readPage(boardId, pageIndex));
        }
        pages.push([...(this.unsavedChangesByBoardId.get(boardId)?.records ?? [])]);
      });
      await pauseAfterSlice();
    }
    return pages.flat();
  }

  /** Reports the id of each board whose log changes. Returns an unsubscribe function. */
  subscribe(listener: (boardId: string) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private notifyListeners(boardId: string): void {
    for (const listener of this.listeners) listener(boardId);
  }

  private enqueueChanges(boardId: string, changes: UnsavedChanges): void {
    this.unsavedChangesByBoardId.set(boardId, changes);
    this.queue.enqueueJob(getBoardPrefix(boardId), async () => {
      if (changes.shouldClear) await this.removePages(boardId);
      changes.shouldClear = false;
      while (changes.records.length > 0) await this.fillLastPage(boardId, changes.records);
    });
    this.notifyListeners(boardId);
  }

  private async listPageIndexes(boardId: string): Promise<number[]> {
    const suffixes = await this.storage.listKeySuffixes(getBoardPrefix(boardId));
    return suffixes.map(Number).sort((a, b) => a - b);
  }

  private async readPage(boardId: string, pageIndex: number): Promise<RollRecord[]> {
    if (this.unsavedChangesByBoardId.get(boardId)?.shouldClear) return [];
    const page = await this.storage.readValue(getBoardPrefix(boardId) + pageIndex, unpackRollPage);
    return page.status === "found" ? page.value : [];
  }

  private async removePages(boardId: string): Promise<void> {
    this.lastPageIndexByBoardId.delete(boardId);
    for (const pageIndex of await this.listPageIndexes(boardId)) {
      await this.storage.removeValue(getBoardPrefix(boardId) + pageIndex);
    }
  }

  /** Throws unless every record unpacks, because records added to a corrupt page would be lost. */
  private validatePageText(data: unknown): string {
    if (data !== this.lastWrittenText) unpackRollPage(data);
    return String(data);
  }

  /** Moves records from the front of `records` to the last page, or advances to a new page. */
  private async fillLastPage(boardId: string, records: RollRecord[]): Promise<void> {
    const pageIndex =
      this.lastPageIndexByBoardId.get(boardId) ?? (await this.listPageIndexes(boardId)).at(-1) ?? 0;
    const key = getBoardPrefix(boardId) + pageIndex;
    const page = await this.storage.readValue(key, (data) => this.validatePageText(data));
    let pageText = page.status === "found" ? page.value : "";
    const hasReadFailed = this.storage.hasReadFailure(key);
    if (hasReadFailed && !(await this.listPageIndexes(boardId)).includes(pageIndex)) {
      // Storage itself is failing, so advancing to the next page would never end.
      throw new Error(`Reading the unused key ${key} failed`);
    }
    if (hasReadFailed || pageText.length >= FULL_PAGE_LENGTH) {
      this.lastPageIndexByBoardId.set(boardId, pageIndex + 1);
      return;
    }

    let packedCount = 0;
    for (const record of records) {
      if (pageText.length >= FULL_PAGE_LENGTH) break;
      pageText += packRollRecord(record);
      packedCount++;
    }
    await this.storage.writeValue(key, pageText);
    this.lastWrittenText = pageText;
    this.lastPageIndexByBoardId.set(boardId, pageIndex);
    records.splice(0, packedCount);
  }
}
