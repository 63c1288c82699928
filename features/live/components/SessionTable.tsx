import { Column, Header, IconButton } from "@/components";
import type { SharedBoard } from "@/domain/live";
import { DiceTray, RollDock } from "@/features/boards";

import { Feed } from "./Feed";
import { LeaveButton } from "./LeaveButton";
import { Notice } from "./Notice";
import { SessionCard } from "./SessionCard";
import { useLive, useSharedBoardId } from "../hooks/useLive";
import { useSharedBoard } from "../hooks/useSharedBoard";
import { describeInterruption } from "../logic/sessionText";

const PENDING_BOARD: SharedBoard = { name: "Loading the board…", dice: [], thrownDieIds: null };

interface SessionTableProps {
  onBack: () => void;
  onOpenBoard: (boardId: string) => void;
}

export function SessionTable({ onBack, onOpenBoard }: SessionTableProps) {
  const { board, canRoll, rollDice } = useSharedBoard();
  const hostedBoardId = useSharedBoardId();
  const interruption = useLive((state) => describeInterruption(state.session));
  const { name, dice, thrownDieIds } = board ?? PENDING_BOARD;
  return (
    <>
      <Header overline="Live session" title={name} onBack={onBack}>
        {hostedBoardId !== null && (
          <IconButton
            icon="create-outline"
            label="Edit board"
            onPress={() => onOpenBoard(hostedBoardId)}
          />
        )}
        <LeaveButton />
      </Header>
      <SessionCard dice={dice} />
      <Column fill>
        <DiceTray
          dice={dice}
          thrownDieIds={thrownDieIds}
          onPressDie={(die) => rollDice({ type: "rollDice", dieIds: [die.id] })}
        />
      </Column>
      <Feed />
      {interruption !== null && <Notice icon="sync-outline" title={interruption} />}
      <RollDock dice={dice} isDisabled={!canRoll} onRoll={rollDice} />
    </>
  );
}
