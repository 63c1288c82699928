import { sum } from "d3-array";
import * as fc from "fast-check";

import { createBins } from "@/core/bins";
import { countFavourableByTotal, countOdds, countTotals } from "@/core/counting";
import { accumulateCounts } from "@/core/cumulativeCounts";
import { getPoolStatistics } from "@/core/poolStatistics";
import { runTaskSync } from "@/core/scheduler";
import { createQueryArbitrary, parseQuery } from "@/test/support/countQueries";

import { describeSlice, measureSlice } from "./totalsChart";

function createTotalsData(query) {
  const accumulateTask = (task) => runTaskSync(accumulateCounts(runTaskSync(task)));
  return {
    outcomeCounts: accumulateTask(countTotals(query.pool)),
    favourableCounts: accumulateTask(countFavourableByTotal(query)),
  };
}

test("the bars sum to the summary's counts, whatever their bin size", () => {
  const queryArbitrary = createQueryArbitrary({ maxOutcomes: 1e6, maxHeldCount: 0 });
  fc.assert(
    fc.property(queryArbitrary, fc.integer({ min: 2, max: 40 }), (query, maxBinCount) => {
      const data = createTotalsData(query);
      const bins = createBins(getPoolStatistics(query.pool).range, maxBinCount);
      const slices = bins.map((bin) => measureSlice(data, bin, "exactly"));
      const { favourable, outcomes } = runTaskSync(countOdds(query));
      expect(sum(slices, (slice) => Number(slice.favourableCount))).toBe(Number(favourable));
      expect(sum(slices, (slice) => Number(slice.chance.favourable))).toBe(Number(outcomes));
    }),
    { seed: 5, numRuns: 150 },
  );
});

test.each([
  ["exactly", "42 outcomes, 36 succeed"],
  ["atLeast", "162 outcomes, 153 succeed"],
  ["atMost", "392 outcomes, 73 succeed"],
])("3d8 of 15 or more without a 1, %s 16: %s", (mode, expected) => {
  const data = createTotalsData(parseQuery("3d8", "totalGte 15 and not containsFace 1"));
  expect(describeSlice(measureSlice(data, { min: 16, max: 16 }, mode))).toEqual([expected]);
});

test("the series can be serialized, as React's development build does with props", () => {
  const data = createTotalsData(parseQuery("2d6", "totalEq 7"));
  expect(() => JSON.stringify(data)).not.toThrow();
});
