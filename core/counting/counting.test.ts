import { range, sum } from "d3-array";
import * as fc from "fast-check";

import oddsCases from "@/test/fixtures/odds.json";
import { listFavourableRolls } from "@/test/support/bruteForce";
import { createQueryArbitrary, parseQuery, sidesArbitrary } from "@/test/support/countQueries";

import { countFavourableByTotal, countGridCells, countOdds, isExactByDefault } from ".";
import { CONDITION_KIND_NAMES } from "../conditions";
import { countDice, getMaxTotal } from "../dice";
import { runTaskSync } from "../scheduler";

function expectBruteForceOdds(query) {
  expect(Number(runTaskSync(countOdds(query)).favourable)).toBe(listFavourableRolls(query).length);
}

describe("countOdds", () => {
  test.each(oddsCases)("$name: $pool, $condition", ({ pool, condition, favourable, outcomes }) => {
    const odds = runTaskSync(countOdds(parseQuery(pool, condition)));
    expect(`${odds.favourable}/${odds.outcomes}`).toBe(`${favourable}/${outcomes}`);
  });

  test.each(CONDITION_KIND_NAMES)("equals the full product for %s", (kind) => {
    const queries = createQueryArbitrary({ maxOutcomes: 600, kinds: [kind], maxClauseCount: 1 });
    fc.assert(fc.property(queries, expectBruteForceOdds), { seed: 1, numRuns: 100 });
  });

  test("equals the full product for joined clauses", () => {
    const queries = createQueryArbitrary({ maxOutcomes: 1_000 });
    fc.assert(fc.property(queries, expectBruteForceOdds), { seed: 2, numRuns: 1_000 });
  });
});

describe("countFavourableByTotal", () => {
  test("equals the full product, grouped by total", () => {
    const property = fc.property(createQueryArbitrary({ maxOutcomes: 1_000 }), (query) => {
      const minTotal = countDice(query.pool) + sum(query.heldValues);
      const counts = new Array(getMaxTotal(query.pool) - countDice(query.pool) + 1).fill(0);
      for (const roll of listFavourableRolls(query)) counts[sum(roll) - minTotal]++;

      const actual = runTaskSync(countFavourableByTotal(query));
      expect({ ...actual, counts: actual.counts.map(Number) }).toEqual({ minTotal, counts });
    });
    fc.assert(property, { seed: 3, numRuns: 1_000 });
  });

  // The odds of the excluded case fit the budget, but their split into 3,286 totals does not.
  const splitCases = oddsCases.filter(({ name }) => name !== "Every type, hits");

  test.each(splitCases)("adds up to the count of $name", ({ pool, condition, favourable }) => {
    const { counts } = runTaskSync(countFavourableByTotal(parseQuery(pool, condition)));
    expect(String(counts.reduce((total, count) => total + count))).toBe(favourable);
  });
});

describe("countGridCells", () => {
  test("equals the full product in every cell", () => {
    const grids = fc
      .tuple(sidesArbitrary, sidesArbitrary)
      .filter(([rowSides, columnSides]) => rowSides * columnSides <= 400)
      .chain((extraSides) =>
        fc.tuple(createQueryArbitrary({ maxOutcomes: 50, extraSides }), fc.constant(extraSides)),
      );
    const property = fc.property(grids, ([query, [rowSides, columnSides]]) => {
      const countCell = (row, column) =>
        listFavourableRolls({ ...query, heldValues: [...query.heldValues, row, column] }).length;
      const rows = runTaskSync(countGridCells(query, rowSides, columnSides));
      expect(rows.map((cells) => cells.map(Number))).toEqual(
        range(1, rowSides + 1).map((row) =>
          range(1, columnSides + 1).map((column) => countCell(row, column)),
        ),
      );
    });
    fc.assert(property, { seed: 4, numRuns: 600 });
  });

  test.each([
    ["198d100", "totalBetween 9000 9900 or totalGte 10500"],
    ["198d100", "atLeastKFace 25 90"],
    ["3d20 5d100", "highestGte 3 250"],
    ["6d100", "straight 3 or ofAKind 2 2"],
  ])("a D100 grid over %s, %s agrees with counts of single cells", (pool, condition) => {
    const query = parseQuery(pool, condition);
    const rows = runTaskSync(countGridCells(query, 100, 100));
    for (const [row, column] of [
      [1, 100],
      [57, 57],
      [90, 89],
    ]) {
      const odds = runTaskSync(countOdds({ ...query, heldValues: [row, column] }));
      expect(String(rows[row - 1][column - 1])).toBe(String(odds.favourable));
    }
  });
});

test.each([
  ["3d100 1d2", "containsFace 2", true],
  ["3d100 1d3", "containsFace 2", false],
  ["200d100", "totalGte 10500 or not totalGte 300", true],
  ["200d100", "totalGte 10500 or allEqual", false],
  ["200d100", "highestGte 200 10500", false],
])("isExactByDefault of %s, %s is %s", (pool, condition, expected) => {
  expect(isExactByDefault(parseQuery(pool, condition))).toBe(expected);
});
