import { useState } from "react";

import { ConfirmSheet, EmptyState, ListCard, SearchableList } from "@/components";
import { DiceRow } from "@/components/dice";
import { createPoolFromDice, formatPool } from "@/core/dice";
import { formatInteger } from "@/core/format";
import { getDice, getShownTotal, type Board } from "@/domain/boards";

import { useBoards } from "../hooks/useBoards";

function summarizeDice(board: Board): string {
  return formatPool(createPoolFromDice(getDice(board))) || "No dice yet";
}

export function BoardList({ onOpenBoard }: { onOpenBoard: (boardId: string) => void }) {
  const boardsById = useBoards((state) => state.boards);
  const deleteBoard = useBoards((state) => state.deleteBoard);
  const [boardToDelete, setBoardToDelete] = useState<Board | null>(null);
  const boards = Object.values(boardsById).sort((a, b) => b.updatedAt - a.updatedAt);

  if (boards.length === 0) {
    return (
      <EmptyState
        title="No boards yet"
        message="Keep a board for each game or character. Every roll is saved."
      />
    );
  }

  function renderBoard(board: Board) {
    const total = getShownTotal(getDice(board));
    return (
      <ListCard
        title={board.name}
        subtitle={summarizeDice(board)}
        figure={total === null ? "–" : formatInteger(total)}
        figureLabel="Last total"
        figureColor="accent"
        onPress={() => onOpenBoard(board.id)}
        onOpenMenu={() => setBoardToDelete(board)}
      >
        <DiceRow dice={getDice(board)} maxCount={8} />
      </ListCard>
    );
  }

  return (
    <>
      <SearchableList
        searchLabel="Search boards"
        items={boards}
        getSearchText={(board) => `${board.name} ${summarizeDice(board)}`}
        renderItem={renderBoard}
      />
      {boardToDelete && (
        <ConfirmSheet
          title={`Delete ${boardToDelete.name}?`}
          message="Its dice, history and rolls are deleted for good."
          confirmLabel="Delete board"
          onConfirm={() => deleteBoard(boardToDelete.id)}
          onClose={() => setBoardToDelete(null)}
        />
      )}
    </>
  );
}
