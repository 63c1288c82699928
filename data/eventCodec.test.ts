import { createCondition } from "@/core/conditions";

import { eventCodec } from "./eventCodec";

const EVENT = {
  id: "a1",
  name: "All ones",
  pool: [{ sides: 100, count: 200 }],
  condition: createCondition("totalEq", 200),
  trials: 1000,
  lastResult: { favourable: 1n, outcomes: 10n ** 400n, isExact: true },
  updatedAt: 5,
};

function storeAndLoad(event) {
  const storedText = JSON.stringify(eventCodec.encodeDocument(event));
  return eventCodec.decodeDocument(JSON.parse(storedText), event.id);
}

test("an event with a 401-digit count survives storage", () => {
  expect(storeAndLoad(EVENT)).toEqual(EVENT);
});

test("a loaded pool has one entry per die type, smallest first", () => {
  const pool = [20, 6, 20].map((sides) => ({ sides, count: 1 }));
  expect(storeAndLoad({ ...EVENT, pool }).pool).toEqual([
    { sides: 6, count: 1 },
    { sides: 20, count: 2 },
  ]);
});

test.each([
  ["no dice", { pool: [] }],
  ["201 dice", { pool: [...EVENT.pool, { sides: 6, count: 1 }] }],
  ["an unknown die type", { pool: [{ sides: 5, count: 1 }] }],
  ["an unknown condition kind", { condition: createCondition("lucky") }],
  ["a missing value", { condition: createCondition("atLeastKFace", 2) }],
  ["a value out of range", { condition: createCondition("containsFace", 101) }],
  ["a reversed range", { condition: createCondition("totalBetween", 9, 7) }],
])("a stored event with %s is rejected", (_description, changes) => {
  const [invalidKey] = Object.keys(changes);
  expect(() => storeAndLoad({ ...EVENT, ...changes })).toThrow(`"${invalidKey}"`);
});
