import { formatQuantity } from "@/core/format";

import type { SessionMessage } from "./messages";
import type { BoardChange, RollResult } from "./payloads";
import { describeAction, getShownTotal } from "../boards";

export interface FeedEntry {
  readonly seq: number;
  /** The server's time, as an ISO string. */
  readonly at: string;
  readonly nickname: string;
  readonly title: string;
  readonly thrownDice: RollResult["thrownDice"];
  /** The board's total after this entry. Null if the entry concerns no dice with a value. */
  readonly total: number | null;
}

const HISTORY_TITLES = { undo: "Undo", redo: "Redo" };

function describeChange(change: BoardChange): string {
  if (change.kind === "action") return describeAction(change.action);
  const title = HISTORY_TITLES[change.kind];
  return change.stepCount === 1 ? title : `${title} ${formatQuantity(change.stepCount, "step")}`;
}

/** Returns null for a message that the feed does not show. */
export function createFeedEntry({
  type,
  payload,
  from,
  seq,
  at,
}: SessionMessage): FeedEntry | null {
  const entry = { seq, at, nickname: from, thrownDice: [], total: null };
  if (type === "join" && payload.participants.length > 1) return { ...entry, title: "Joined" };
  if (type === "leave") return { ...entry, title: "Left" };
  if (type === "board" && payload.change) {
    return { ...entry, title: describeChange(payload.change), total: getShownTotal(payload.dice) };
  }
  if (type === "roll" && payload.kind === "result") {
    const { rolledBy, action, thrownDice, total } = payload;
    return { ...entry, nickname: rolledBy, title: describeAction(action), thrownDice, total };
  }
  return null;
}
