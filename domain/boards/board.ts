import type { Die } from "./die";
import { createAction, type Snapshot } from "./snapshot";

/** All times are milliseconds since the Unix epoch. */
export interface Board {
  readonly id: string;
  readonly name: string;
  readonly createdAt: number;
  readonly updatedAt: number;
  /** The board with the latest `openedAt` is the current board. Null if never opened. */
  readonly openedAt: number | null;
  readonly pinnedEventId: string | null;
  /** Oldest first, and never empty. */
  readonly history: readonly Snapshot[];
  readonly historyIndex: number;
}

export function createBoard(
  id: string,
  name: string,
  time: number,
  dice: readonly Die[] = [],
): Board {
  return {
    id,
    name: name.trim(),
    createdAt: time,
    updatedAt: time,
    openedAt: null,
    pinnedEventId: null,
    history: [{ seq: 0, at: time, action: createAction("create", dice), dice }],
    historyIndex: 0,
  };
}

export function getDice({ id, history, historyIndex }: Board): readonly Die[] {
  const snapshot = history[historyIndex];
  if (!snapshot) {
    throw new RangeError(
      `historyIndex ${historyIndex} of board ${id} is outside its ${history.length} snapshots`,
    );
  }
  return snapshot.dice;
}

export function findCurrentBoard(boards: readonly Board[]): Board | undefined {
  const latestOpenedAt = Math.max(...boards.map((board) => board.openedAt ?? 0));
  return boards.find((board) => board.openedAt === latestOpenedAt);
}
