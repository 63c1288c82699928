import type { Task } from "./scheduler";

const CHUNK_LENGTH = 1_024;

/** Calls `processChunk` on consecutive ranges that cover [0, length), and yields between them. */
export function* runInChunks(
  length: number,
  processChunk: (start: number, end: number) => void,
): Task<void> {
  for (let start = 0; start < length; start += CHUNK_LENGTH) {
    if (start > 0) yield;
    processChunk(start, Math.min(start + CHUNK_LENGTH, length));
  }
}

/** `Array.from` as a task, for arrays that take too long to fill in one slice. */
export function* createArrayInChunks<Item>(
  length: number,
  createItem: (index: number) => Item,
): Task<Item[]> {
  const items: Item[] = [];
  yield* runInChunks(length, (start, end) => {
    for (let index = start; index < end; index++) items.push(createItem(index));
  });
  return items;
}
