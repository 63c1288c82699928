import { sort } from "d3-array";

import type { DieSides, Pool, PoolEntry } from "@/core/dice";
import { parseIntegerInRange } from "@/core/integerRange";

import { DIE_COUNT_RANGE, getPoolError } from "../validation";

export interface PoolEntryDraft {
  readonly sides: DieSides;
  readonly countText: string;
}

/** One entry per die type, in ascending order of `sides`. */
export type PoolDraft = readonly PoolEntryDraft[];

export function createPoolDraft(pool: Pool): PoolDraft {
  return pool.map(({ sides, count }) => ({ sides, countText: String(count) }));
}

/** Omits each entry whose `countText` is invalid. */
export function getValidEntries(draft: PoolDraft): PoolEntry[] {
  return draft.flatMap(({ sides, countText }) => {
    const count = parseIntegerInRange(countText, DIE_COUNT_RANGE);
    return count === null ? [] : [{ sides, count }];
  });
}

export function parsePoolDraft(draft: PoolDraft): Pool | null {
  const entries = getValidEntries(draft);
  return entries.length === draft.length && getPoolError(entries) === null ? entries : null;
}

export function removeDieType(draft: PoolDraft, sides: DieSides): PoolDraft {
  return draft.filter((entry) => entry.sides !== sides);
}

export function setCountText(draft: PoolDraft, sides: DieSides, countText: string): PoolDraft {
  return sort([...removeDieType(draft, sides), { sides, countText }], (entry) => entry.sides);
}

export function addDie(draft: PoolDraft, sides: DieSides): PoolDraft {
  const count = getValidEntries(draft).find((entry) => entry.sides === sides)?.count ?? 0;
  return setCountText(draft, sides, String(count + 1));
}
