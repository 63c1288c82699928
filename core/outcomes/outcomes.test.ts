import { range, rollup, sum } from "d3-array";
import * as fc from "fast-check";

import { listFavourableRolls, testRollNaively } from "@/test/support/bruteForce";
import { createQueryArbitrary, parseQuery } from "@/test/support/countQueries";

import { createCondition } from "../conditions";
import { countOdds } from "../counting";
import { listDieSides } from "../dice";
import { runTaskSync } from "../scheduler";
import { createCombinationList } from "./combinationList";
import { createOrderedList } from "./orderedList";
import { PAGE_SIZE } from "./outcomeList";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };

const queryArbitrary = fc
  .tuple(
    createQueryArbitrary({ maxOutcomes: 900, maxHeldCount: 0 }),
    fc.constantFrom("all", "succeeds", "fails"),
    fc.option(fc.integer({ min: 1, max: 16 }), { freq: 2 }),
  )
  .map(([query, verdict, min]) => ({ ...query, verdict, totals: min && { min, max: min + 2 } }));

function listAllRows(list) {
  return range(Math.ceil(list.rowCount / PAGE_SIZE)).flatMap((pageIndex) =>
    runTaskSync(list.createPage(pageIndex)),
  );
}

function listExpectedRolls({ pool, condition, verdict, totals }) {
  const totalsCondition = createCondition("totalBetween", totals?.min ?? 0, totals?.max ?? 20_000);
  return listFavourableRolls({ pool, condition: totalsCondition }).filter(
    (roll) => verdict === "all" || testRollNaively(condition, roll) === (verdict === "succeeds"),
  );
}

test("the pages of the ordered list are the filtered full product", () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const rows = listAllRows(runTaskSync(createOrderedList(query)));
      expect(rows.map((row) => row.values)).toEqual(listExpectedRolls(query));
    }),
    PROPERTY_OPTIONS,
  );
});

test("each combination has as many ways as the full product has orderings of it", () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const dieSides = listDieSides(query.pool);
      const getKey = (roll) =>
        String(roll.map((value, index) => `${dieSides[index]}:${value}`).sort());
      const expected = rollup(listExpectedRolls(query), (rolls) => rolls.length, getKey);
      const rows = listAllRows(runTaskSync(createCombinationList(query)));
      expect(rows.map((row) => [getKey(row.values), row.wayCount])).toEqual([...expected]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("the ways of the succeeding combinations sum to the favourable count", () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const list = runTaskSync(createCombinationList({ ...query, verdict: "all", totals: null }));
      const wayCount = sum(listAllRows(list), (row) => (row.isSuccess ? row.wayCount : 0));
      expect(wayCount).toBe(Number(runTaskSync(countOdds(query)).favourable));
    }),
    PROPERTY_OPTIONS,
  );
});

test("a full house is 30 combinations of 10 ways", () => {
  const query = { ...parseQuery("5d6", "ofAKind 3 2"), verdict: "succeeds", totals: null };
  const rows = listAllRows(runTaskSync(createCombinationList(query)));
  expect(rows.map((row) => row.wayCount)).toEqual(new Array(30).fill(10));
});

test("the last of 2,000,000 outcomes is on the last page", () => {
  const query = { ...parseQuery("3d100 1d2", "containsFace 2"), verdict: "all", totals: null };
  const lastPage = runTaskSync(runTaskSync(createOrderedList(query)).createPage(199_999));
  expect(lastPage.at(-1).values).toEqual([2, 100, 100, 100]);
});
