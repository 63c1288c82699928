import { useEffect, useState } from "react";

import { IconButton, Screen } from "@/components";
import { BoardOverview, BoardTable, useBoards } from "@/features/boards";
import { useIsLiveSessionActive } from "@/features/live";
import { PinEventSheet, PinnedOdds } from "@/features/results";

import { NotFoundScreen } from "./NotFoundScreen";
import type { RollScreenProps } from "./routes";

export function BoardScreen({ navigation, route }: RollScreenProps<"Board">) {
  const { boardId } = route.params;
  const board = useBoards((state) => state.boards[boardId]);
  const markBoardOpened = useBoards((state) => state.markBoardOpened);
  const isSessionActive = useIsLiveSessionActive();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  useEffect(() => markBoardOpened(boardId), [markBoardOpened, boardId]);

  if (!board) return <NotFoundScreen subject="board" onBack={navigation.goBack} />;
  return (
    <Screen>
      <BoardOverview
        board={board}
        onBack={navigation.goBack}
        onSwitchBoard={(selectedId) => navigation.setParams({ boardId: selectedId })}
        onPinOdds={() => setIsPinSheetOpen(true)}
      >
        <IconButton
          icon="radio-outline"
          label={isSessionActive ? "Live session" : "Share live"}
          variant={isSessionActive ? "selected" : "control"}
          onPress={() => navigation.navigate("Live", { boardId })}
        />
        <IconButton
          icon="time-outline"
          label="History"
          onPress={() => navigation.navigate("History", { boardId })}
        />
      </BoardOverview>
      <PinnedOdds board={board} />
      <BoardTable key={boardId} board={board} />
      {isPinSheetOpen && (
        <PinEventSheet
          board={board}
          onCreateEvent={() => navigation.navigate("Simulate")}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
