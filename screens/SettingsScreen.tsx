import { Header, Screen } from "@/components";

import type { RollScreenProps } from "./routes";

export function SettingsScreen({ navigation }: RollScreenProps<"Settings">) {
  return (
    <Screen>
      <Header overline="Pipwright" title="Settings" onBack={navigation.goBack} />
    </Screen>
  );
}
