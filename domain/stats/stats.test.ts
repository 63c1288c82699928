import { runTaskSync } from "@/core/scheduler";

import { summarizeFrequencies } from "./frequencySummary";
import { tallyRolls } from "./rollTally";

const RECORD = {
  total: 10,
  dice: [
    { sides: 6, value: 4, isThrown: false },
    { sides: 6, value: 6, isThrown: true },
  ],
};

test("a held die is not counted by face", () => {
  const { facesBySides } = runTaskSync(tallyRolls([RECORD]));
  expect([...facesBySides.get(6)]).toEqual([[6, 1]]);
});

test("each record counts once for its total", () => {
  const { totals } = runTaskSync(tallyRolls([RECORD, RECORD, RECORD]));
  expect([...totals]).toEqual([[10, 3]]);
});

test("the summary has the population standard deviation", () => {
  // prettier-ignore
  const frequencies = new Map([[2, 1], [4, 3], [5, 2], [7, 1], [9, 1]]);
  expect(summarizeFrequencies(frequencies)).toEqual({
    count: 8,
    min: 2,
    max: 9,
    mean: 5,
    standardDeviation: 2,
  });
});

test("one roll has a standard deviation of 0", () => {
  expect(summarizeFrequencies(new Map([[20_000, 1]])).standardDeviation).toBe(0);
});
