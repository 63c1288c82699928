export { EventEditor } from "./components/EventEditor";
export { EventList } from "./components/EventList";
export { createEventsStore } from "./eventsStore";
export { EventsStoreContext, useEvent, useEvents } from "./hooks/useEvents";
