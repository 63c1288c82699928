import { sort } from "d3-array";
import { useShallow } from "zustand/react/shallow";

import { useBoards } from "./useBoards";
import type { BoardsState } from "../boardsStore";

function selectNamesById({ boards }: BoardsState): Map<string, string> {
  const sortedBoards = sort(Object.values(boards), (board) => -board.createdAt);
  return new Map(sortedBoards.map(({ id, name }) => [id, name]));
}

/** Returns all boards, newest first. Unlike the last use, this order is stable during play. */
export function useBoardNames(): { id: string; name: string }[] {
  return [...useBoards(useShallow(selectNamesById))].map(([id, name]) => ({ id, name }));
}
