import { createContext } from "react";
import { useStore } from "zustand";

import type { Board } from "@/domain/boards";
import { useRequiredContext } from "@/services";

import { selectCurrentBoard, type BoardsState, type BoardsStore } from "../boardsStore";

export const BoardsStoreContext = createContext<BoardsStore | null>(null);

export function useBoards<Slice>(selectSlice: (state: BoardsState) => Slice): Slice {
  return useStore(useRequiredContext(BoardsStoreContext, "BoardsStoreContext"), selectSlice);
}

/** Returns the board that was opened last. */
export function useCurrentBoard(): Board | undefined {
  return useBoards(selectCurrentBoard);
}
