import type { ReactNode } from "react";

import { Caption, Column, EmptyState } from "@/components";
import { getDice, type Board } from "@/domain/boards";
import { useScreenSize } from "@/theme";

import { BoardDock } from "./BoardDock";
import { TableSheets } from "./TableSheets";
import { useBoards } from "../../hooks/useBoards";
import { useBoardTable } from "../../hooks/useBoardTable";
import { DiceTray } from "../tray/DiceTray";

/** From this many dice a small tray may scroll, so Add die moves from its end to the dock. */
const MIN_DIE_COUNT_FOR_DOCKED_ADD = 18;

interface BoardTableProps {
  board: Board;
  /** Shown between the dice and the dock, in place of the hint. */
  children?: ReactNode;
}

export function BoardTable({ board, children }: BoardTableProps) {
  const { isShort } = useScreenSize();
  const table = useBoardTable(board.id);
  const lastThrow = useBoards((state) => state.lastThrow);
  const dice = getDice(board);
  const isAddDocked = dice.length >= MIN_DIE_COUNT_FOR_DOCKED_ADD;
  const openAddSheet = () => table.setOpenSheet({ name: "add" });
  const hint = dice.length > 0 && !isAddDocked && !isShort && (
    <Caption align="center">
      {table.isFreezeMode
        ? "Tap a die to freeze or unfreeze it"
        : "Tap a die to roll it, hold for more"}
    </Caption>
  );

  return (
    <>
      {dice.length === 0 ? (
        <Column fill>
          <EmptyState title="An empty table" message="Add any mix of dice, from D2 to D100." />
        </Column>
      ) : (
        <DiceTray
          dice={dice}
          thrownDieIds={lastThrow?.boardId === board.id ? lastThrow.thrownDieIds : null}
          onPressDie={table.pressDie}
          onDieAction={table.runDieAction}
          onAddDie={isAddDocked ? undefined : openAddSheet}
        />
      )}
      {children ?? hint}
      <BoardDock board={board} table={table} hasAddButton={isAddDocked} onAddDie={openAddSheet} />
      <TableSheets dice={dice} table={table} />
    </>
  );
}
