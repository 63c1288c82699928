import { Header, IconButton, ModeToggle, Screen } from "@/components";
import { BoardList, CreateBoardButton } from "@/features/boards";

import type { RollScreenProps } from "./routes";

export function BoardsScreen({ navigation }: RollScreenProps<"Boards">) {
  const openBoard = (boardId: string) => navigation.navigate("Board", { boardId });
  return (
    <Screen>
      <Header overline="Pipwright" title="Boards">
        <IconButton
          icon="people-outline"
          label="Live session"
          onPress={() => navigation.navigate("Live")}
        />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </Header>
      <ModeToggle mode="roll" onSwitch={() => navigation.navigate("Simulate")} />
      <BoardList onOpenBoard={openBoard} />
      <CreateBoardButton onCreated={openBoard} />
    </Screen>
  );
}
