import { useToast } from "@/components";
import { getDice, type RollCommand } from "@/domain/boards";
import type { SharedBoard } from "@/domain/live";
import { useBoardCommand, useBoards, useShowRefusal } from "@/features/boards";
import { useServices } from "@/services";

import { useLive } from "./useLive";
import { describeInterruption } from "../logic/sessionText";

interface BoardControls {
  /** Null until a guest has received it. */
  readonly board: SharedBoard | null;
  readonly canRoll: boolean;
  readonly rollDice: (command: RollCommand) => void;
}

/** The host plays on the local board, with no round trip and also while reconnecting. */
function useHostControls(): BoardControls {
  const boardId = useLive((state) => state.localBoardId) ?? "";
  const board = useBoards((state) => state.boards[boardId]);
  const thrownDieIds = useBoards(({ lastThrow }) =>
    lastThrow?.boardId === boardId ? lastThrow.thrownDieIds : null,
  );
  const runCommand = useBoardCommand(boardId);
  return {
    board: board ? { name: board.name, dice: getDice(board), thrownDieIds } : null,
    canRoll: true,
    rollDice: runCommand,
  };
}

function useGuestControls(): BoardControls {
  const { haptics } = useServices();
  const board = useLive((state) => state.session.board);
  const interruption = useLive((state) => describeInterruption(state.session));
  const requestRoll = useLive((state) => state.requestRoll);
  const showRefusal = useShowRefusal();
  const showToast = useToast();

  function rollDice(command: RollCommand): void {
    if (interruption) return showToast(interruption);
    const refusal = requestRoll(command);
    if (refusal) showRefusal(refusal);
    else haptics.playFeedback("roll");
  }

  return { board, canRoll: board !== null && interruption === null, rollDice };
}

export function useSharedBoard(): BoardControls {
  const role = useLive((state) => state.session.role);
  const hostControls = useHostControls();
  const guestControls = useGuestControls();
  return role === "host" ? hostControls : guestControls;
}
