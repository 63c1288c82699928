import { useIsFocused } from "@react-navigation/native";

import { Header, Screen } from "@/components";
import { StatsOverview } from "@/features/stats";

export function StatsScreen() {
  return (
    <Screen>
      <Header overline="Pipwright" title="Stats" />
      <StatsOverview isFocused={useIsFocused()} />
    </Screen>
  );
}
