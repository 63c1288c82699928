import { EmptyState, ListCard, SearchableList, Text } from "@/components";
import { describeCondition } from "@/core/conditions";
import { formatPool } from "@/core/dice";
import { formatPercent } from "@/core/oddsFormat";

import { useEvents } from "../hooks/useEvents";

interface EventListProps {
  onOpenEvent: (eventId: string) => void;
  onEditEvent: (eventId: string) => void;
}

export function EventList({ onOpenEvent, onEditEvent }: EventListProps) {
  const eventsById = useEvents((state) => state.events);
  const events = Object.values(eventsById).sort((a, b) => b.updatedAt - a.updatedAt);
  if (events.length === 0) {
    return (
      <EmptyState
        title="Create your first event"
        message="Pick some dice and what counts as a success, then see the exact odds."
      />
    );
  }
  return (
    <SearchableList
      searchLabel="Search events"
      items={events}
      getSearchText={(event) => `${event.name} ${formatPool(event.pool)}`}
      renderItem={({ id, name, pool, condition, lastResult }) => (
        <ListCard
          title={name}
          subtitle={formatPool(pool)}
          figure={lastResult ? formatPercent(lastResult) : "–"}
          figureLabel={lastResult ? "Exact" : "Not run"}
          figureColor="accent"
          onPress={() => onOpenEvent(id)}
          onOpenMenu={() => onEditEvent(id)}
        >
          <Text variant="caption">{describeCondition(condition)}</Text>
        </ListCard>
      )}
    />
  );
}
