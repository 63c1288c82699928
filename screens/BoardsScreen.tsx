import { Header, IconButton, ModeToggle, Screen } from "@/components";
import { BoardList, CreateBoardButton } from "@/features/boards";
import { useIsLiveSessionActive, useSharedBoardId } from "@/features/live";

import type { RollScreenProps } from "./routes";

export function BoardsScreen({ navigation }: RollScreenProps<"Boards">) {
  const isSessionActive = useIsLiveSessionActive();
  const sharedBoardId = useSharedBoardId();
  const openBoard = (boardId: string) => navigation.navigate("Board", { boardId });
  return (
    <Screen>
      <Header overline="Pipwright" title="Boards">
        <IconButton
          icon="people-outline"
          label="Live session"
          variant={isSessionActive ? "selected" : "control"}
          onPress={() => navigation.navigate("Live")}
        />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </Header>
      <ModeToggle mode="roll" onSwitch={() => navigation.navigate("Simulate")} />
      <BoardList sharedBoardId={sharedBoardId} onOpenBoard={openBoard} />
      <CreateBoardButton onCreated={openBoard} />
    </Screen>
  );
}
