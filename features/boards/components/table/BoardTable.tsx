import { Button, Caption, EmptyState } from "@/components";
import { getDice, type Board } from "@/domain/boards";
import { useScreenSize } from "@/theme";

import { DockButton } from "./DockButton";
import { RollDock } from "./RollDock";
import { TableSheets } from "./TableSheets";
import { useBoards } from "../../hooks/useBoards";
import { useBoardTable } from "../../hooks/useBoardTable";
import { useHistoryTravel } from "../../hooks/useHistoryTravel";
import { DiceTray } from "../tray/DiceTray";
import { RedoButton, UndoButton } from "../UndoRedoButtons";

/** From this many dice a small tray may scroll, so Add die moves from its end to the dock. */
const MIN_DIE_COUNT_FOR_DOCKED_ADD = 18;

export function BoardTable({ board }: { board: Board }) {
  const { isShort } = useScreenSize();
  const table = useBoardTable(board.id);
  const travelToStep = useHistoryTravel(board);
  const lastThrow = useBoards((state) => state.lastThrow);
  const dice = getDice(board);
  const isAddDocked = dice.length >= MIN_DIE_COUNT_FOR_DOCKED_ADD;
  const { isFreezeMode, setIsFreezeMode, setOpenSheet } = table;
  const openAddSheet = () => setOpenSheet({ name: "add" });

  return (
    <>
      {dice.length === 0 ? (
        <EmptyState title="An empty table" message="Add any mix of dice, from D2 to D100.">
          <Button icon="add" label="Add die" onPress={openAddSheet} />
        </EmptyState>
      ) : (
        <DiceTray
          dice={dice}
          thrownDieIds={lastThrow?.boardId === board.id ? lastThrow.thrownDieIds : null}
          onPressDie={table.pressDie}
          onDieAction={table.runDieAction}
          onAddDie={isAddDocked ? undefined : openAddSheet}
        />
      )}
      {dice.length > 0 && !isAddDocked && !isShort && (
        <Caption align="center">
          {isFreezeMode
            ? "Tap a die to freeze or unfreeze it"
            : "Tap a die to roll it, hold for more"}
        </Caption>
      )}
      <RollDock
        dice={dice}
        onRoll={table.runCommand}
        undoButton={<UndoButton board={board} onTravel={travelToStep} />}
        redoButton={<RedoButton board={board} onTravel={travelToStep} />}
        freezeButton={
          <DockButton
            icon="snow"
            label="Freeze"
            accessibleName="Freeze mode"
            isOn={isFreezeMode}
            onPress={() => setIsFreezeMode(!isFreezeMode)}
          />
        }
        addButton={isAddDocked && <DockButton icon="add" label="Add die" onPress={openAddSheet} />}
      />
      <TableSheets dice={dice} table={table} />
    </>
  );
}
