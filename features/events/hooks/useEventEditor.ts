import { useState } from "react";

import {
  areDraftsEqual,
  createDefaultEvent,
  createDraft,
  EXAMPLE_EVENTS,
  formatEventText,
  parseDraft,
  type EventDefinition,
  type EventDraft,
} from "@/domain/events";

import { useEvent, useEvents } from "./useEvents";

interface EventEditor {
  readonly draft: EventDraft;
  readonly hasChanges: boolean;
  /** An event that is deleted while it has unsaved changes stays open, and saves as a new one. */
  readonly isEventMissing: boolean;
  /** Undefined while the draft is invalid. `saveEvent` returns the id of the saved event. */
  readonly validDraft?: { readonly text: string; saveEvent(): string };
  updateDraft(changes: Partial<EventDraft>): void;
  /** Starts again from `source`, with no unsaved changes. */
  resetDraft(source: EventDefinition): void;
}

/** Starts from the event with `eventId`, from the example named `exampleName`, or from a default. */
export function useEventEditor(eventId?: string, exampleName?: string): EventEditor {
  const event = useEvent(eventId);
  const eventCount = useEvents((state) => Object.keys(state.events).length);
  const saveEvent = useEvents((state) => state.saveEvent);
  const [initialDraft, setInitialDraft] = useState(() => {
    const example = EXAMPLE_EVENTS.find(({ name }) => name === exampleName);
    return createDraft(event ?? example ?? createDefaultEvent(`Event ${eventCount + 1}`));
  });
  const [draft, setDraft] = useState(initialDraft);
  const { definition } = parseDraft(draft);
  const hasChanges = !areDraftsEqual(draft, initialDraft);

  return {
    draft,
    hasChanges,
    isEventMissing: eventId !== undefined && !event && !hasChanges,
    validDraft: definition && {
      text: formatEventText(definition),
      saveEvent: () => saveEvent(definition, eventId),
    },
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    resetDraft(source) {
      setInitialDraft(createDraft(source));
      setDraft(createDraft(source));
    },
  };
}
