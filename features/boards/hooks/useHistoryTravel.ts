import type { Board } from "@/domain/boards";
import { useServices } from "@/services";

import { useBoards } from "./useBoards";

/** Returns a function that makes the snapshot at `historyIndex` current, with haptic feedback. */
export function useHistoryTravel(board: Board): (historyIndex: number) => void {
  const { haptics } = useServices();
  const moveInHistory = useBoards((state) => state.moveInHistory);
  return (historyIndex) => {
    if (historyIndex === board.historyIndex) return;
    haptics.playFeedback("selection");
    moveInHistory(board.id, historyIndex);
  };
}
