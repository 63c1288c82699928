import { sort } from "d3-array";
import { useState } from "react";

import { EmptyState, SearchableList } from "@/components";
import { describeCondition } from "@/core/conditions";
import { formatPool } from "@/core/dice";
import type { SimEvent } from "@/domain/events";

import { EventCard } from "./EventCard";
import { EventMenu, type EventMenuStep } from "./EventMenu";
import { ExamplesButton } from "./ExamplesButton";
import { useEvent, useEvents } from "../hooks/useEvents";

interface EventListProps {
  onOpenEvent: (eventId: string) => void;
  onEditEvent: (eventId: string) => void;
  onEditText: (eventId: string) => void;
  onOpenExample: (exampleName: string) => void;
}

function getSearchText({ name, pool, condition }: SimEvent): string {
  return `${name} ${formatPool(pool)} ${describeCondition(condition)}`;
}

export function EventList({ onOpenEvent, onEditEvent, onEditText, onOpenExample }: EventListProps) {
  const eventsById = useEvents((state) => state.events);
  const [menu, setMenu] = useState<{ eventId: string; step: EventMenuStep } | null>(null);
  const menuEvent = useEvent(menu?.eventId);
  const events = sort(
    Object.values(eventsById),
    (event) => -event.updatedAt,
    (event) => event.name,
  );

  if (events.length === 0) {
    return (
      <EmptyState
        title="Create your first event"
        message="Pick some dice and what counts as a success, then see the exact odds."
      >
        <ExamplesButton onSelect={(example) => onOpenExample(example.name)} />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchableList
        searchLabel="Search events"
        items={events}
        getSearchText={getSearchText}
        renderItem={(event) => (
          <EventCard
            event={event}
            onPress={() => onOpenEvent(event.id)}
            onOpenMenu={() => setMenu({ eventId: event.id, step: "actions" })}
          />
        )}
      />
      {menu && menuEvent && (
        <EventMenu
          event={menuEvent}
          step={menu.step}
          onChangeStep={(step) => setMenu({ ...menu, step })}
          onEdit={() => onEditEvent(menu.eventId)}
          onEditText={() => onEditText(menu.eventId)}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}
