import * as fc from "fast-check";

import { testRollNaively } from "@/test/support/bruteForce";
import { createQueryArbitrary, parseQuery } from "@/test/support/countQueries";

import {
  CONDITION_KIND_NAMES,
  CONDITION_KINDS,
  createRollTest,
  createTotalTest,
  describeCondition,
  getClauseError,
} from ".";

const parseCondition = (text) => parseQuery("1d6", text).condition;

test.each([
  ["totalGte 10500", "Total is at least 10,500"],
  ["not totalBetween 7 9", "Total is not between 7 and 9"],
  ["atLeastKFace 1 5", "At least 1 die shows 5 or more"],
  ["not atLeastKFace 1 5", "No die shows 5 or more"],
  ["not atLeastKEqual 2 8", "Fewer than 2 dice show an 8"],
  ["exactlyKFace 0 6", "No die shows 6 or more"],
  ["not exactlyKFace 0 6", "At least 1 die shows 6 or more"],
  ["containsFace 11 or allEqual", "Any die shows an 11 or all dice show the same value"],
  ["totalLte 4 and not containsFace 1", "Total is at most 4 and no die shows a 1"],
  ["ofAKind 2 3", "The roll has a full house"],
  ["not ofAKind 4 3 3", "The roll does not have sets of 4, 3 and 3 of a kind"],
  ["not straight 4", "The roll has no straight of 4"],
  ["highestGte 3 16", "The 3 highest dice add up to at least 16"],
  ["not lowestGte 1 15", "The lowest die is less than 15"],
])("%s is described as: %s", (text, expected) => {
  expect(describeCondition(parseCondition(text))).toBe(expected);
});

test.each([
  ["allEqual", [1], "allEqual takes no numbers"],
  ["totalGte", [], "totalGte takes 1 number, as in “totalGte 7”"],
  ["ofAKind", [2, 2, 2, 2, 2], "ofAKind takes 1 to 4 numbers, as in “ofAKind 2”"],
  ["ofAKind", [3, 1], "Second set must be a whole number from 2 to 200"],
  ["totalEq", [20_001], "Total must be a whole number from 0 to 20,000"],
  ["containsFace", [2.5], "Face must be a whole number from 1 to 100"],
  ["totalBetween", [9, 7], "Highest total must be at least the lowest total, 9"],
  ["exactlyKFace", [0, 100], null],
])("the error of %s %j is: %s", (kind, values, expected) => {
  expect(getClauseError({ kind, values, isNegated: false })).toBe(expected);
});

describe.each(CONDITION_KIND_NAMES)("%s", (kind) => {
  test("has valid default values", () => {
    const values = CONDITION_KINDS[kind].fields.map((field) => field.defaultValue);
    expect(getClauseError({ kind, values, isNegated: false })).toBeNull();
  });

  test("has a roll test that follows the rule, also when reused", () => {
    const queries = createQueryArbitrary({ maxOutcomes: 1, maxHeldCount: 9, kinds: [kind] });
    const property = fc.property(queries, ({ condition, heldValues }) => {
      const testRoll = createRollTest(condition);
      testRoll([1, 2, 2, 3, 100]);
      expect(testRoll(heldValues)).toBe(testRollNaively(condition, heldValues));
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

test("a total test applies negation and joins", () => {
  const testTotal = createTotalTest(parseCondition("totalBetween 3 6 and not totalEq 5"));
  expect([2, 3, 4, 5, 6, 7].filter(testTotal)).toEqual([3, 4, 6]);
});

test("a condition with a clause on the faces has no total test", () => {
  expect(createTotalTest(parseCondition("totalGte 3 and allEqual"))).toBeNull();
});
