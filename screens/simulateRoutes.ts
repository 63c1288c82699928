export type SimulateStackParams = {
  Events: undefined;
  /** Without an `eventId`, the editor creates an event, from an example if one is named. */
  EventEditor: { eventId?: string; exampleName?: string } | undefined;
  /** `text` is the event editor's draft. Without parameters, the screen imports an event. */
  TextEditor: { eventId?: string; text?: string } | undefined;
  Results: { eventId: string };
  WhatIf: { eventId: string };
};

export const SIMULATE_STACK_PATHS: Record<keyof SimulateStackParams, string> = {
  Events: "events",
  EventEditor: "events/editor/:eventId?",
  TextEditor: "events/text/:eventId?",
  Results: "events/results/:eventId",
  WhatIf: "events/what-if/:eventId",
};
