import { createCondition } from "@/core/conditions";
import { createDefaultEvent } from "@/domain/events";
import { startStores } from "@/test/support/startStores";

const DEFINITION = createDefaultEvent("Strike");
const CHANGED_DEFINITION = { ...DEFINITION, condition: createCondition("allEqual") };
const EXACT_RESULT = { favourable: 21n, outcomes: 36n, isExact: true };

async function createStoreWithEvent() {
  const { eventsStore: store } = await startStores();
  const { saveEvent, recordResult } = store.getState();
  const eventId = saveEvent(DEFINITION);
  return {
    recordResult,
    getEvent: () => store.getState().events[eventId],
    editEvent: (definition) => saveEvent(definition, eventId),
  };
}

test("a new name or trial count keeps the last result", async () => {
  const { getEvent, editEvent, recordResult } = await createStoreWithEvent();
  recordResult(getEvent(), EXACT_RESULT);
  editEvent({ ...DEFINITION, name: "Smite", trials: 1000 });
  expect(getEvent().lastResult).toEqual(EXACT_RESULT);
});

test("a new condition clears the last result", async () => {
  const { getEvent, editEvent, recordResult } = await createStoreWithEvent();
  recordResult(getEvent(), EXACT_RESULT);
  editEvent(CHANGED_DEFINITION);
  expect(getEvent().lastResult).toBeNull();
});

test("a result of an earlier condition is not recorded", async () => {
  const { getEvent, editEvent, recordResult } = await createStoreWithEvent();
  const staleEvent = getEvent();
  editEvent(CHANGED_DEFINITION);
  recordResult(staleEvent, EXACT_RESULT);
  expect(getEvent().lastResult).toBeNull();
});

test("a simulated result does not replace an exact one", async () => {
  const { getEvent, recordResult } = await createStoreWithEvent();
  recordResult(getEvent(), EXACT_RESULT);
  recordResult(getEvent(), { favourable: 590n, outcomes: 1000n, isExact: false });
  expect(getEvent().lastResult).toEqual(EXACT_RESULT);
});
