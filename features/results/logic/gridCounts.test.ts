import { sum } from "d3-array";
import * as fc from "fast-check";

import { countOdds } from "@/core/counting";
import { runTaskSync } from "@/core/scheduler";
import { createQueryArbitrary, parseQuery } from "@/test/support/countQueries";

import { countGrid, formatCell } from "./gridCounts";
import { changeAxisDie, createGridLevel, listCellDice } from "./gridLevel";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };
const queryArbitrary = createQueryArbitrary({ maxOutcomes: 20_000, maxHeldCount: 0 });

function countCells(level, condition) {
  const { intensities, getCellOdds } = runTaskSync(countGrid(level, condition));
  return intensities.map((_, cellIndex) => Number(getCellOdds(cellIndex).favourable));
}

test("the cells sum to the favourable count, whichever die is on an axis", () => {
  fc.assert(
    fc.property(queryArbitrary, fc.nat(1), (query, axisIndex) => {
      const level = changeAxisDie(createGridLevel(query.pool), axisIndex, query.pool.at(-1).sides);
      const { favourable } = runTaskSync(countOdds(query));
      expect(sum(countCells(level, query.condition))).toBe(Number(favourable));
    }),
    PROPERTY_OPTIONS,
  );
});

test("the grid that a cell opens sums to that cell", () => {
  fc.assert(
    fc.property(queryArbitrary, fc.nat(), ({ pool, condition }, randomIndex) => {
      const level = createGridLevel(pool);
      fc.pre(level.otherPool.length > 0);
      const cells = countCells(level, condition);
      const cellIndex = randomIndex % cells.length;
      const openedLevel = createGridLevel(level.otherPool, listCellDice(level, cellIndex));
      expect(sum(countCells(openedLevel, condition))).toBe(cells[cellIndex]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("choosing the other axis's only die swaps the axes", () => {
  const level = createGridLevel(parseQuery("1d4 1d6 1d8", "allEqual").pool);
  expect(changeAxisDie(level, 0, 6).axisSides).toEqual([6, 4]);
});

test.each([
  ["10d6", "totalEq 10", "<1"],
  ["60d6", "containsFace 6", ">99"],
])("the first cell of %s, %s reads %s", (poolText, conditionText, expected) => {
  const { pool, condition } = parseQuery(poolText, conditionText);
  const level = createGridLevel(pool);
  expect(formatCell(level, runTaskSync(countGrid(level, condition)), 0)).toBe(expected);
});

test("the counts can be serialized, as React's development build does with props", () => {
  const { pool, condition } = parseQuery("3d6", "allEqual");
  const counts = runTaskSync(countGrid(createGridLevel(pool), condition));
  expect(() => JSON.stringify(counts)).not.toThrow();
});
