import { Header, Screen } from "@/components";

import type { RollScreenProps } from "./routes";

export function LiveScreen({ navigation }: RollScreenProps<"Live">) {
  return (
    <Screen>
      <Header overline="Pipwright" title="Live session" onBack={navigation.goBack} />
    </Screen>
  );
}
