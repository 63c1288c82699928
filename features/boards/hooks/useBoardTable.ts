import { useState } from "react";

import type { Die } from "@/domain/boards";
import { useServices } from "@/services";

import { useBoardCommand } from "./useBoardCommand";
import type { DieAction } from "../logic/dieActions";

type OpenSheet = { name: "add" } | { name: "menu" | "edit"; dieId: number };

/** Holds Freeze mode and the open sheet of a board, and turns input on its dice into commands. */
export function useBoardTable(boardId: string) {
  const { haptics } = useServices();
  const runCommand = useBoardCommand(boardId);
  const [isFreezeMode, setIsFreezeMode] = useState(false);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  function runDieAction(die: Die, action: DieAction) {
    switch (action) {
      case "openMenu":
        haptics.playFeedback("selection");
        setOpenSheet({ name: "menu", dieId: die.id });
        break;
      case "edit":
        setOpenSheet({ name: "edit", dieId: die.id });
        break;
      case "toggleFreeze":
        runCommand({ type: die.isFrozen ? "unfreeze" : "freeze", dieIds: [die.id] });
        break;
      case "remove":
        runCommand({ type: "remove", dieIds: [die.id] });
    }
  }

  function pressDie(die: Die) {
    if (isFreezeMode) runDieAction(die, "toggleFreeze");
    else runCommand({ type: "rollDice", dieIds: [die.id] });
  }

  return {
    isFreezeMode,
    setIsFreezeMode,
    openSheet,
    setOpenSheet,
    runCommand,
    runDieAction,
    pressDie,
  };
}
