import { createContext } from "react";
import { useStore } from "zustand";

import type { SimEvent } from "@/domain/events";
import { useRequiredContext } from "@/services";

import type { EventsState, EventsStore } from "../eventsStore";

export const EventsStoreContext = createContext<EventsStore | null>(null);

export function useEvents<Slice>(selectSlice: (state: EventsState) => Slice): Slice {
  return useStore(useRequiredContext(EventsStoreContext, "EventsStoreContext"), selectSlice);
}

export function useEvent(eventId: string | null | undefined): SimEvent | undefined {
  return useEvents((state) => (eventId ? state.events[eventId] : undefined));
}
