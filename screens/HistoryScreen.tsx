import { Header, Screen } from "@/components";

import type { RollScreenProps } from "./routes";

export function HistoryScreen({ navigation }: RollScreenProps<"History">) {
  return (
    <Screen>
      <Header overline="Pipwright" title="History" onBack={navigation.goBack} />
    </Screen>
  );
}
