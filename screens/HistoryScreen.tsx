import { Header, Screen } from "@/components";
import { BoardHistory, useBoards } from "@/features/boards";

import { NotFoundScreen } from "./NotFoundScreen";
import type { RollScreenProps } from "./routes";

export function HistoryScreen({ navigation, route }: RollScreenProps<"History">) {
  const { boardId } = route.params;
  const board = useBoards((state) => state.boards[boardId]);

  if (!board) return <NotFoundScreen subject="board" onBack={() => navigation.popToTop()} />;
  return (
    <Screen>
      <Header
        overline={board.name}
        title="History"
        // Unlike goBack, this also reaches the board after a browser reload.
        onBack={() => navigation.popTo("Board", { boardId })}
      />
      <BoardHistory board={board} />
    </Screen>
  );
}
