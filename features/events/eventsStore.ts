import { createStore, type StoreApi } from "zustand/vanilla";

import type { DocumentsById } from "@/data/collectionSync";
import { eventCodec } from "@/data/eventCodec";
import {
  createEvent,
  getOddsKey,
  updateEvent,
  type EventDefinition,
  type EventResult,
  type SimEvent,
} from "@/domain/events";
import { createId } from "@/domain/ids";
import type { Services } from "@/services";

export interface EventsState {
  readonly events: DocumentsById<SimEvent>;
  loadEvents(): Promise<void>;
  /** Updates the event with `eventId`, or creates one if there is none. Returns its id. */
  saveEvent(definition: EventDefinition, eventId?: string): string;
  /** Stores a result of `sourceEvent`, unless it is stale or would replace an exact one. */
  recordResult(sourceEvent: SimEvent, result: EventResult): void;
  deleteEvent(eventId: string): void;
}

export type EventsStore = StoreApi<EventsState>;

export function createEventsStore({
  persistence,
  random,
  clock,
}: Pick<Services, "persistence" | "random" | "clock">): EventsStore {
  return createStore<EventsState>((set, get, store) => {
    function putEvent(event: SimEvent): void {
      set({ events: { ...get().events, [event.id]: event } });
    }

    return {
      events: {},

      loadEvents: () =>
        persistence.syncCollection(eventCodec, {
          getDocuments: () => get().events,
          setDocuments: (events) => set({ events }),
          subscribe: store.subscribe,
        }),

      saveEvent(definition, eventId) {
        const time = clock.getTime();
        const existingEvent = eventId === undefined ? undefined : get().events[eventId];
        const event = existingEvent
          ? updateEvent(existingEvent, definition, time)
          : createEvent(createId(time, random), definition, time);
        putEvent(event);
        return event.id;
      },

      recordResult(sourceEvent, lastResult) {
        const event = get().events[sourceEvent.id];
        if (!event || event.lastResult?.isExact) return;
        if (getOddsKey(event) === getOddsKey(sourceEvent)) putEvent({ ...event, lastResult });
      },

      deleteEvent(eventId) {
        const { [eventId]: deletedEvent, ...events } = get().events;
        set({ events });
      },
    };
  });
}
