import { createDice } from "@/test/support/dice";

import { filterDiceByFace, getSubtotals, tallyFaces } from "./tally";

const dice = createDice({ sides: 20, value: 10 }, 2, 1, { sides: 20, value: 2 }, { sides: 8 });

test("subtotals add the valued dice of each type", () => {
  expect(getSubtotals(dice)).toEqual([
    { sides: 6, total: 3 },
    { sides: 20, total: 12 },
  ]);
});

test("the tally counts faces in numeric order", () => {
  expect(tallyFaces(dice)).toEqual([
    { face: 1, dieCount: 1 },
    { face: 2, dieCount: 2 },
    { face: 10, dieCount: 1 },
  ]);
});

test.each([
  ["equal", [1, 3]],
  ["atMost", [1, 2, 3]],
])("the comparison %s selects only valued dice", (comparison, expectedIds) => {
  expect(filterDiceByFace(dice, comparison, 2).map((die) => die.id)).toEqual(expectedIds);
});
