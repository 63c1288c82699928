import { EmptyState, Header, Screen } from "@/components";

export function StatsScreen() {
  return (
    <Screen>
      <Header overline="Pipwright" title="Stats" />
      <EmptyState title="Roll to see stats" message="Totals and faces are counted as you play." />
    </Screen>
  );
}
