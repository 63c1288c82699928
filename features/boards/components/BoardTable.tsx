import { useState } from "react";

import { PrimaryButton } from "@/components";
import type { DieSides } from "@/core/dice";
import { formatDieCount } from "@/core/format";
import { getDice, type Board } from "@/domain/boards";

import { AddDieSheet } from "./AddDieSheet";
import { DiceTray } from "./DiceTray";
import { TotalCard } from "./TotalCard";
import { useBoardCommand } from "../hooks/useBoardCommand";
import { useBoards } from "../hooks/useBoards";

export function BoardTable({ board }: { board: Board }) {
  const dice = getDice(board);
  const runCommand = useBoardCommand(board.id);
  const lastThrow = useBoards((state) => state.lastThrow);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  function handleAdd(sides: DieSides, count: number) {
    if (runCommand({ type: "add", sides, count })) setIsAddSheetOpen(false);
  }

  return (
    <>
      <TotalCard dice={dice} />
      <DiceTray
        dice={dice}
        thrownDieIds={lastThrow?.boardId === board.id ? lastThrow.thrownDieIds : null}
        onPressDie={(die) => runCommand({ type: "rollDice", dieIds: [die.id] })}
        onAddDie={() => setIsAddSheetOpen(true)}
      />
      <PrimaryButton
        label="Roll all"
        caption={formatDieCount(dice.length)}
        onPress={() => runCommand({ type: "rollAll" })}
      />
      {isAddSheetOpen && (
        <AddDieSheet
          dieCount={dice.length}
          onAdd={handleAdd}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
    </>
  );
}
