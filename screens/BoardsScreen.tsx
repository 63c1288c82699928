import { Header, ModeToggle, Screen } from "@/components";
import { BoardList, CreateBoardButton } from "@/features/boards";

import type { RollScreenProps } from "./routes";

export function BoardsScreen({ navigation }: RollScreenProps<"Boards">) {
  const openBoard = (boardId: string) => navigation.navigate("Board", { boardId });
  return (
    <Screen>
      <Header overline="Pipwright" title="Boards" />
      <ModeToggle mode="roll" onSwitch={() => navigation.navigate("Simulate")} />
      <BoardList onOpenBoard={openBoard} />
      <CreateBoardButton onCreated={openBoard} />
    </Screen>
  );
}
