import { sort } from "d3-array";
import { useDeferredValue, useState } from "react";

import { EmptyState, SearchableList } from "@/components";
import { getDice } from "@/domain/boards";

import { BoardCard } from "./BoardCard";
import { BoardOptionSheets, type BoardSheetName } from "./BoardOptionSheets";
import { useBoards } from "../../hooks/useBoards";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { summarizeDice } from "../../logic/diceText";

interface BoardListProps {
  /** The board that this device hosts in a live session. */
  sharedBoardId: string | null;
  onOpenBoard: (boardId: string) => void;
}

export function BoardList({ sharedBoardId, onOpenBoard }: BoardListProps) {
  // The list stays mounted under an open board, where it must not delay the paint of a roll.
  const boardsById = useDeferredValue(useBoards((state) => state.boards));
  const currentTime = useCurrentTime();
  const [openSheet, setOpenSheet] = useState<{ name: BoardSheetName; boardId: string }>();
  const boards = sort(Object.values(boardsById), (board) => -board.updatedAt);
  const selectedBoard = openSheet && boardsById[openSheet.boardId];
  const openMenu = (boardId: string) => setOpenSheet({ name: "menu", boardId });

  if (boards.length === 0) {
    return (
      <EmptyState
        title="No boards yet"
        message="Keep a board for each game or character. Every roll is saved."
      />
    );
  }

  return (
    <>
      <SearchableList
        searchLabel="Search boards"
        items={boards}
        getSearchText={(board) => `${board.name} ${summarizeDice(getDice(board))}`}
        renderItem={(board) => (
          <BoardCard
            board={board}
            currentTime={currentTime}
            onOpen={onOpenBoard}
            onOpenMenu={openMenu}
          />
        )}
      />
      {selectedBoard && (
        <BoardOptionSheets
          board={selectedBoard}
          isShared={selectedBoard.id === sharedBoardId}
          sheetName={openSheet.name}
          onOpenSheet={(name) => setOpenSheet({ name, boardId: selectedBoard.id })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
