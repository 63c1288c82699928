import { getDice, type Board } from "@/domain/boards";
import { createBoardUpdates, type LiveClient, type SessionEvent } from "@/domain/live";
import type { BoardsStore } from "@/features/boards";

/** Reacts to a session's events on behalf of the host or of a guest. */
export type RoleHandler = (event: SessionEvent) => void;

interface HostOptions {
  readonly boardsStore: BoardsStore;
  readonly initialBoard: Board;
  readonly nickname: string;
}

/** Publishes every change of a board, whichever screen makes it, and applies guests' requests. */
export function createHostHandler(
  client: LiveClient,
  { boardsStore, initialBoard, nickname }: HostOptions,
): RoleHandler {
  const { id: boardId, name } = initialBoard;
  let rolledBy = nickname;
  client.sendMessage({ type: "board", payload: { name, dice: getDice(initialBoard) } });

  const unsubscribe = boardsStore.subscribe(({ boards, lastThrow }, previousState) => {
    const board = boards[boardId];
    const previousBoard = previousState.boards[boardId];
    if (!board || !previousBoard) return client.leaveSession();

    const isRoll = lastThrow !== previousState.lastThrow && lastThrow?.boardId === boardId;
    const roll = isRoll ? { rolledBy, thrownDieIds: lastThrow.thrownDieIds } : undefined;
    for (const update of createBoardUpdates(previousBoard, board, roll)) client.sendMessage(update);
  });

  return (event) => {
    if (event.type === "end") unsubscribe();
    if (event.type === "roll" && event.payload.kind === "request") {
      // The store calls the subscriber above before `runCommand` returns.
      rolledBy = event.from;
      boardsStore.getState().runCommand(boardId, event.payload.command, "guest");
      rolledBy = nickname;
    }
  };
}

/** Requests the latest board after joining and after each reconnection. */
export function createGuestHandler(client: LiveClient): RoleHandler {
  return (event) => {
    if (event.type === "welcome") client.sendMessage({ type: "board", payload: null });
  };
}
