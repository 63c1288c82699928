import type { Board } from "./board";
import type { Snapshot } from "./snapshot";

export const MAX_SNAPSHOT_COUNT = 200;

/** Appends a snapshot after the current one, discarding the redo branch and the oldest excess. */
export function pushSnapshot(board: Board, { at, action, dice }: Omit<Snapshot, "seq">): Board {
  const retained = board.history.slice(0, board.historyIndex + 1);
  const seq = (retained.at(-1)?.seq ?? -1) + 1;
  const history = [...retained, { seq, at, action, dice }].slice(-MAX_SNAPSHOT_COUNT);
  return { ...board, history, historyIndex: history.length - 1, updatedAt: at };
}

/** Makes the snapshot at `historyIndex` current. Returns `board` itself if nothing changes. */
export function restoreSnapshot(board: Board, historyIndex: number, time: number): Board {
  if (historyIndex === board.historyIndex || !board.history[historyIndex]) return board;
  return { ...board, historyIndex, updatedAt: time };
}
