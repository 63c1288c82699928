import { useEffect } from "react";

import { Header, IconButton, Screen } from "@/components";
import { BoardTable, useBoards } from "@/features/boards";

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
      <Header overline="Board" title={board.name} onBack={navigation.goBack}>
        <IconButton
          icon="radio-outline"
          label="Share live"
          onPress={() => navigation.navigate("Live", { boardId })}
        />
      </Header>
      <BoardTable board={board} />
    </Screen>
  );
}
