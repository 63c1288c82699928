import dayjs from "dayjs";

import type { Task } from "@/core/scheduler";

const ENTRIES_PER_YIELD = 2000;

interface DayHeadingRow {
  readonly type: "heading";
  readonly startTime: number;
  readonly endTime: number;
  entryCount: number;
}

export type DayRow<Entry> =
  DayHeadingRow | { readonly type: "entry"; readonly entry: Entry; readonly entryIndex: number };

/** Turns `entries`, oldest first, into list rows, newest first, with a heading above each day. */
export function* createDayRows<Entry extends { at: number }>(
  entries: readonly Entry[],
): Task<DayRow<Entry>[]> {
  const rows: DayRow<Entry>[] = [];
  let heading: DayHeadingRow | undefined;
  let entryIndex = entries.length;
  for (const entry of [...entries].reverse()) {
    if (--entryIndex % ENTRIES_PER_YIELD === 0) yield;
    // Comparing with the day's bounds needs one date object per day, rather than one per entry.
    if (!heading || entry.at < heading.startTime || entry.at > heading.endTime) {
      const startTime = dayjs(entry.at).startOf("day").valueOf();
      const endTime = dayjs(entry.at).endOf("day").valueOf();
      heading = { type: "heading", startTime, endTime, entryCount: 0 };
      rows.push(heading);
    }
    heading.entryCount++;
    rows.push({ type: "entry", entry, entryIndex });
  }
  return rows;
}
