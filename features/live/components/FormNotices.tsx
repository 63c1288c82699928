import { IconButton } from "@/components";
import { useBoards } from "@/features/boards";

import { Notice } from "./Notice";
import { useLive } from "../hooks/useLive";
import type { DisabledReason } from "../hooks/useSessionForm";
import { END_MESSAGES } from "../logic/sessionText";

export function DisabledNotice({ reason }: { reason: DisabledReason | null }) {
  if (reason === "offline") {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="No connection"
        message="Go online to play with friends. Your boards still work."
      />
    );
  }
  if (reason === "noServer") {
    return (
      <Notice
        icon="server-outline"
        title="No live server is set"
        message="This copy of Pipwright was built without one. Everything else works."
      />
    );
  }
  return null;
}

/** Says why the last attempt was refused, or how the last session ended. */
export function OutcomeNotice({ onOpenBoard }: { onOpenBoard: (boardId: string) => void }) {
  const { role, code, endReason } = useLive((state) => state.session);
  const localBoardId = useLive((state) => state.localBoardId);
  const board = useBoards((state) => state.boards[localBoardId ?? ""]);
  if (endReason === null) return null;

  const message = END_MESSAGES[endReason];
  if (code === null) {
    const title = role === "host" ? "Could not start" : "Could not join";
    return <Notice isError icon="alert-circle-outline" title={title} message={message} />;
  }
  return (
    <Notice
      icon="flag-outline"
      title="Session closed"
      message={board ? `${message} The board stays on this device.` : message}
    >
      {board && (
        <IconButton
          icon="chevron-forward"
          label="Open board"
          onPress={() => onOpenBoard(board.id)}
        />
      )}
    </Notice>
  );
}
