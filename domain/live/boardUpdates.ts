import type { MessageBody, PlayMessage } from "./messages";
import type { BoardChange } from "./payloads";
import { getTotal, type Board, type Snapshot } from "../boards";

interface BoardRoll {
  readonly rolledBy: string;
  readonly thrownDieIds: ReadonlySet<number>;
}

/** Compares by value, because a board that another browser tab saved is decoded anew. */
function isSameSnapshot(first: Snapshot, second: Snapshot): boolean {
  return first.seq === second.seq && first.at === second.at;
}

function findChange(previousBoard: Board, snapshot: Snapshot): BoardChange | undefined {
  const index = previousBoard.history.findIndex((other) => isSameSnapshot(other, snapshot));
  if (index === -1) return { kind: "action", action: snapshot.action };
  const offset = index - previousBoard.historyIndex;
  if (offset === 0) return undefined;
  return { kind: offset < 0 ? "undo" : "redo", stepCount: Math.abs(offset) };
}

/** Returns what the host must publish when `previousBoard` becomes `board`, by `roll` if given. */
export function createBoardUpdates(
  previousBoard: Board,
  board: Board,
  roll?: BoardRoll,
): MessageBody<PlayMessage>[] {
  const { name, history, historyIndex } = board;
  const snapshot = history[historyIndex];
  if (!snapshot) return [];
  const { action, dice } = snapshot;

  if (roll) {
    const { rolledBy, thrownDieIds } = roll;
    const thrownDice = dice.flatMap(({ id, sides, value }) =>
      thrownDieIds.has(id) && value !== null ? [{ sides, value }] : [],
    );
    const total = getTotal(dice);
    return [
      { type: "roll", payload: { kind: "result", rolledBy, action, thrownDice, total } },
      { type: "board", payload: { name, dice, thrownDieIds: [...thrownDieIds] } },
    ];
  }

  const change = findChange(previousBoard, snapshot);
  if (!change && name === previousBoard.name) return [];
  return [{ type: "board", payload: { name, dice, change } }];
}
