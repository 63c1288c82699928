import { Header, IconButton } from "@/components";
import { getDice } from "@/domain/boards";
import { BoardTable, useBoards } from "@/features/boards";

import { Feed } from "./Feed";
import { GuestTable } from "./GuestTable";
import { LeaveButton } from "./LeaveButton";
import { Notice } from "./Notice";
import { SessionCard } from "./SessionCard";
import { useLive, useSharedBoardId } from "../hooks/useLive";
import { describeInterruption } from "../logic/sessionText";

interface SessionTableProps {
  onBack: () => void;
  onOpenBoard: (boardId: string) => void;
}

/** The host plays on the local board, with no round trip and also while reconnecting. */
export function SessionTable({ onBack, onOpenBoard }: SessionTableProps) {
  const hostedBoardId = useSharedBoardId();
  const hostedBoard = useBoards((state) => state.boards[hostedBoardId ?? ""]);
  const remoteBoard = useLive((state) => state.session.board);
  const interruption = useLive((state) => describeInterruption(state.session));
  const feed = (
    <>
      <Feed />
      {interruption !== null && <Notice icon="sync-outline" title={interruption} />}
    </>
  );

  return (
    <>
      <Header
        overline="Live session"
        title={(hostedBoard ?? remoteBoard)?.name ?? "Loading the board…"}
        onBack={onBack}
      >
        {hostedBoard && (
          <IconButton
            icon="expand-outline"
            label="Open board"
            onPress={() => onOpenBoard(hostedBoard.id)}
          />
        )}
        <LeaveButton />
      </Header>
      <SessionCard dice={hostedBoard ? getDice(hostedBoard) : (remoteBoard?.dice ?? [])} />
      {hostedBoard ? (
        <BoardTable board={hostedBoard}>{feed}</BoardTable>
      ) : (
        <GuestTable>{feed}</GuestTable>
      )}
    </>
  );
}
