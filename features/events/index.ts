export { EventEditor } from "./components/EventEditor";
export { EventList } from "./components/EventList";
export { ExportEventSheet } from "./components/ExportEventSheet";
export { createEventsStore } from "./eventsStore";
export { EventsStoreContext, useEvent, useEvents } from "./hooks/useEvents";
