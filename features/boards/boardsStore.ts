import { createStore, type StoreApi } from "zustand/vanilla";

import { boardCodec } from "@/data/boardCodec";
import type { DocumentsById } from "@/data/collectionSync";
import {
  applyCommand,
  createBoard,
  createRollRecord,
  findCurrentBoard,
  getDice,
  pushSnapshot,
  restoreSnapshot,
  type Board,
  type BoardCommand,
  type CommandResult,
  type Die,
  type RollActor,
} from "@/domain/boards";
import { createId } from "@/domain/ids";
import type { Services } from "@/services";

/** The most recent roll on any board. It drives the tumble animation and is not stored. */
export interface DiceThrow {
  readonly boardId: string;
  readonly thrownDieIds: ReadonlySet<number>;
}

export interface BoardsState {
  readonly boards: DocumentsById<Board>;
  readonly lastThrow: DiceThrow | null;
  loadBoards(): Promise<void>;
  /** Returns the id of the new board. */
  addBoard(name: string, dice?: readonly Die[]): string;
  renameBoard(boardId: string, name: string): void;
  deleteBoard(boardId: string): void;
  markBoardOpened(boardId: string): void;
  pinEvent(boardId: string, eventId: string | null): void;
  runCommand(boardId: string, command: BoardCommand, actor?: RollActor): CommandResult;
  /** Undo and redo are moves to the adjacent `historyIndex`. */
  moveInHistory(boardId: string, historyIndex: number): void;
}

export type BoardsStore = StoreApi<BoardsState>;

export function selectCurrentBoard(state: BoardsState): Board | undefined {
  return findCurrentBoard(Object.values(state.boards));
}

export function createBoardsStore({
  persistence,
  random,
  clock,
}: Pick<Services, "persistence" | "random" | "clock">): BoardsStore {
  return createStore<BoardsState>((set, get, store) => {
    function putBoard(board: Board, lastThrow = get().lastThrow): void {
      set({ boards: { ...get().boards, [board.id]: board }, lastThrow });
    }

    function updateBoard(boardId: string, update: (board: Board) => Board): void {
      const board = get().boards[boardId];
      if (board) putBoard(update(board));
    }

    return {
      boards: {},
      lastThrow: null,

      loadBoards: () =>
        persistence.syncCollection(boardCodec, {
          getDocuments: () => get().boards,
          setDocuments: (boards) => set({ boards }),
          subscribe: store.subscribe,
        }),

      addBoard(name, dice) {
        const time = clock.getTime();
        const board = createBoard(createId(time, random), name, time, dice);
        putBoard(board);
        return board.id;
      },

      renameBoard: (boardId, name) =>
        updateBoard(boardId, (board) => ({ ...board, name: name.trim() })),

      deleteBoard(boardId) {
        // The log goes first, so that an interrupted deletion leaves no pages without a board.
        persistence.rollLog.clearRecords(boardId);
        const { [boardId]: deletedBoard, ...boards } = get().boards;
        set({ boards });
      },

      markBoardOpened(boardId) {
        const currentBoard = selectCurrentBoard(get());
        if (currentBoard?.id === boardId) return;
        // Strictly increasing, even if the device clock was set back.
        const openedAt = Math.max(clock.getTime(), (currentBoard?.openedAt ?? 0) + 1);
        updateBoard(boardId, (board) => ({ ...board, openedAt }));
      },

      pinEvent: (boardId, pinnedEventId) =>
        updateBoard(boardId, (board) => ({ ...board, pinnedEventId })),

      runCommand(boardId, command, actor = "me") {
        const board = get().boards[boardId];
        if (!board) return { status: "refused", refusal: "noChange" };
        const result = applyCommand(getDice(board), command, random);
        if (result.status === "refused") return result;

        const { dice, action, thrownDieIds } = result;
        const at = clock.getTime();
        const isRoll = thrownDieIds.size > 0;
        putBoard(
          pushSnapshot(board, { at, action, dice }),
          isRoll ? { boardId, thrownDieIds } : undefined,
        );
        if (isRoll) persistence.rollLog.appendRecord(boardId, createRollRecord(result, actor, at));
        return result;
      },

      moveInHistory: (boardId, historyIndex) =>
        updateBoard(boardId, (board) => restoreSnapshot(board, historyIndex, clock.getTime())),
    };
  });
}
