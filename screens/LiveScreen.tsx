import { Screen } from "@/components";
import { SessionForm, SessionTable, useHasSeat } from "@/features/live";

import type { RollScreenProps } from "./routes";

export function LiveScreen({ navigation, route }: RollScreenProps<"Live">) {
  const hasSeat = useHasSeat();
  const openBoard = (boardId: string) => navigation.popTo("Board", { boardId });
  return (
    <Screen>
      {hasSeat ? (
        <SessionTable onBack={navigation.goBack} onOpenBoard={openBoard} />
      ) : (
        <SessionForm
          boardId={route.params?.boardId}
          onBack={navigation.goBack}
          onOpenBoard={openBoard}
        />
      )}
    </Screen>
  );
}
