import { createCondition } from "@/core/conditions";
import { RandomSource } from "@/core/random";
import { ManualClock } from "@/dev/standIns/manualClock";
import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { createDefaultEvent } from "@/domain/events";

import { createEventsStore } from "./eventsStore";

const DEFINITION = createDefaultEvent("Strike");
const CHANGED_DEFINITION = { ...DEFINITION, condition: createCondition("allEqual") };
const EXACT_RESULT = { favourable: 21n, outcomes: 36n, isExact: true };

function createStoreWithEvent() {
  const random = new RandomSource(createSeededBytes(1));
  const store = createEventsStore({ random, clock: new ManualClock(0) });
  const { saveEvent, recordResult } = store.getState();
  const eventId = saveEvent(DEFINITION);
  return {
    recordResult,
    getEvent: () => store.getState().events[eventId],
    editEvent: (definition) => saveEvent(definition, eventId),
  };
}

test("a new name or trial count keeps the last result", () => {
  const { getEvent, editEvent, recordResult } = createStoreWithEvent();
  recordResult(getEvent(), EXACT_RESULT);
  editEvent({ ...DEFINITION, name: "Smite", trials: 1000 });
  expect(getEvent().lastResult).toEqual(EXACT_RESULT);
});

test("a new condition clears the last result", () => {
  const { getEvent, editEvent, recordResult } = createStoreWithEvent();
  recordResult(getEvent(), EXACT_RESULT);
  editEvent(CHANGED_DEFINITION);
  expect(getEvent().lastResult).toBeNull();
});

test("a result of an earlier condition is not recorded", () => {
  const { getEvent, editEvent, recordResult } = createStoreWithEvent();
  const staleEvent = getEvent();
  editEvent(CHANGED_DEFINITION);
  recordResult(staleEvent, EXACT_RESULT);
  expect(getEvent().lastResult).toBeNull();
});

test("a simulated result does not replace an exact one", () => {
  const { getEvent, recordResult } = createStoreWithEvent();
  recordResult(getEvent(), EXACT_RESULT);
  recordResult(getEvent(), { favourable: 590n, outcomes: 1000n, isExact: false });
  expect(getEvent().lastResult).toEqual(EXACT_RESULT);
});
