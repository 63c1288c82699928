export type SimulateStackParams = {
  Events: undefined;
  /** Without an `eventId`, the editor creates an event. */
  EventEditor: { eventId?: string } | undefined;
  Results: { eventId: string };
  WhatIf: { eventId: string };
};

export const SIMULATE_STACK_PATHS: Record<keyof SimulateStackParams, string> = {
  Events: "events",
  EventEditor: "events/editor/:eventId?",
  Results: "events/results/:eventId",
  WhatIf: "events/what-if/:eventId",
};
