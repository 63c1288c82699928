import { useEffect } from "react";

import { IconButton, Screen } from "@/components";
import { BoardOverview, BoardTable, useBoards } from "@/features/boards";

import { NotFoundScreen } from "./NotFoundScreen";
import type { RollScreenProps } from "./routes";

export function BoardScreen({ navigation, route }: RollScreenProps<"Board">) {
  const { boardId } = route.params;
  const board = useBoards((state) => state.boards[boardId]);
  const markBoardOpened = useBoards((state) => state.markBoardOpened);
  useEffect(() => markBoardOpened(boardId), [markBoardOpened, boardId]);

  if (!board) return <NotFoundScreen subject="board" onBack={navigation.goBack} />;
  return (
    <Screen>
      <BoardOverview
        board={board}
        onBack={navigation.goBack}
        onSwitchBoard={(selectedId) => navigation.setParams({ boardId: selectedId })}
      >
        <IconButton
          icon="radio-outline"
          label="Share live"
          onPress={() => navigation.navigate("Live", { boardId })}
        />
        <IconButton
          icon="time-outline"
          label="History"
          onPress={() => navigation.navigate("History", { boardId })}
        />
      </BoardOverview>
      <BoardTable key={boardId} board={board} />
    </Screen>
  );
}
