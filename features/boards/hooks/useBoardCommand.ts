import { useToast } from "@/components";
import type { BoardCommand, CommandRefusal } from "@/domain/boards";
import { useServices } from "@/services";

import { useBoards } from "./useBoards";

const REFUSAL_MESSAGES: Record<Exclude<CommandRefusal, "noChange">, string> = {
  noDice: "Add a die first",
  allFrozen: "All dice frozen",
  dieFrozen: "Frozen dice keep their value",
  notRolled: "Roll a die before you freeze it",
  boardLimit: "Board limit reached",
  invalidValue: "This die has no such face",
};

/** Returns a function that tells the user why a command was refused. */
export function useShowRefusal(): (refusal: CommandRefusal) => void {
  const { haptics } = useServices();
  const showToast = useToast();
  return (refusal) => {
    if (refusal === "noChange") return;
    haptics.playFeedback("refusal");
    showToast(REFUSAL_MESSAGES[refusal]);
  };
}

/** Returns a function that runs a command with feedback, and reports whether it was applied. */
export function useBoardCommand(boardId: string): (command: BoardCommand) => boolean {
  const { haptics } = useServices();
  const runCommand = useBoards((state) => state.runCommand);
  const showRefusal = useShowRefusal();
  return (command) => {
    const result = runCommand(boardId, command);
    if (result.status === "refused") showRefusal(result.refusal);
    else haptics.playFeedback(result.thrownDieIds.size > 0 ? "roll" : "selection");
    return result.status === "applied";
  };
}
