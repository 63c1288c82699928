import { PrimaryButton, Row } from "@/components";
import { getDice, type Board } from "@/domain/boards";

import { DockButton } from "./DockButton";
import { RollDock } from "./RollDock";
import type { useBoardTable } from "../../hooks/useBoardTable";
import { useHistoryTravel } from "../../hooks/useHistoryTravel";
import { RedoButton, UndoButton } from "../UndoRedoButtons";

interface BoardDockProps {
  board: Board;
  table: ReturnType<typeof useBoardTable>;
  hasAddButton: boolean;
  onAddDie: () => void;
}

/** The controls of a board on this device: rolling, and the edits that a live guest lacks. */
export function BoardDock({ board, table, hasAddButton, onAddDie }: BoardDockProps) {
  const { isFreezeMode, setIsFreezeMode, runCommand } = table;
  const travelToStep = useHistoryTravel(board);
  const dice = getDice(board);
  const frozenDieIds = dice.filter((die) => die.isFrozen).map((die) => die.id);
  const undoButton = <UndoButton board={board} onTravel={travelToStep} />;
  const redoButton = <RedoButton board={board} onTravel={travelToStep} />;

  if (dice.length === 0) {
    return (
      <Row>
        {undoButton}
        <PrimaryButton
          label="Add die"
          caption="Pick from 13 types"
          style={{ flex: 1 }}
          onPress={onAddDie}
        />
        {redoButton}
      </Row>
    );
  }

  const unfreezeButton = frozenDieIds.length > 0 && (
    <DockButton
      icon="flame-outline"
      label="Unfreeze"
      accessibleName="Unfreeze all"
      onPress={() => runCommand({ type: "unfreeze", dieIds: frozenDieIds })}
    />
  );
  return (
    <RollDock
      dice={dice}
      onRoll={runCommand}
      undoButton={undoButton}
      redoButton={redoButton}
      leadingButton={
        <DockButton
          icon="snow"
          label="Freeze"
          accessibleName="Freeze mode"
          isOn={isFreezeMode}
          onPress={() => setIsFreezeMode(!isFreezeMode)}
        />
      }
      trailingButton={
        hasAddButton ? <DockButton icon="add" label="Add die" onPress={onAddDie} /> : unfreezeButton
      }
    />
  );
}
