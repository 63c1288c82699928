import { Header, Screen, ScreenScrollView } from "@/components";
import { AboutCard, SettingsForm, StorageUsageCard } from "@/features/settings";

import type { RollScreenProps } from "./routes";

export function SettingsScreen({ navigation }: RollScreenProps<"Settings">) {
  return (
    <Screen>
      <Header overline="Pipwright" title="Settings" onBack={navigation.goBack} />
      <ScreenScrollView>
        <SettingsForm />
        <StorageUsageCard />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
