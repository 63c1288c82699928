import { range, sum } from "d3-array";
import * as fc from "fast-check";

import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { createQueryArbitrary, parseQuery } from "@/test/support/countQueries";

import { simulateEvent } from ".";
import { countFavourableByTotal, countOdds, countTotals } from "../counting";
import { countOutcomes } from "../dice";
import { divideCounts } from "../odds";
import { DRAW_RANGE } from "../random";
import { runTaskSync } from "../scheduler";

const MAX_STANDARD_DEVIATIONS = 5;

function expectAgreementWithCount(query, seed) {
  const { favourable, outcomes } = runTaskSync(countOdds(query));
  const probability = divideCounts(favourable, outcomes);
  const { hitCount } = runTaskSync(simulateEvent(query, createSeededBytes(seed)));
  const standardDeviation = Math.sqrt(query.trials * probability * (1 - probability));
  expect(Math.abs(hitCount - query.trials * probability)).toBeLessThanOrEqual(
    MAX_STANDARD_DEVIATIONS * standardDeviation,
  );
}

/** Supplies every 16-bit draw once, in descending order, so the rejected draws come first. */
function createDescendingDraws() {
  let nextDraw = DRAW_RANGE - 1;
  return (target) => {
    new Uint16Array(target.buffer).set(range(target.length / 2).map(() => nextDraw--));
  };
}

test("the hit count agrees with the exact count on random events", () => {
  const queries = createQueryArbitrary({ maxOutcomes: 100_000, maxHeldCount: 0 });
  const property = fc.property(queries, fc.integer(), (query, seed) =>
    expectAgreementWithCount({ ...query, trials: 4_000 }, seed),
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  ["200d100", "totalGte 10100"],
  ["199d2 1d100", "totalBetween 320 360"],
  ["200d100", "ofAKind 7"],
  ["45d7 45d11 45d40", "lowestGte 30 45"],
])("the hit count agrees with the exact count for %s, %s", (pool, condition) => {
  expectAgreementWithCount({ ...parseQuery(pool, condition), trials: 5_000 }, 1);
});

describe.each(["totalGte 20", "not containsFace 2"])("with %s", (condition) => {
  test.each(["16d2", "10d3", "6d6", "5d7", "4d11", "3d40", "1d100", "2d100"])(
    "all 65,536 draws give %s its exact distribution",
    (pool) => {
      const query = parseQuery(pool, condition);
      const outcomeCount = Number(countOutcomes(query.pool));
      const repeatCount = Math.floor(DRAW_RANGE / outcomeCount);
      const createHistogram = ({ minTotal, counts }) => [
        ...new Array(minTotal).fill(0),
        ...counts.map((count) => Number(count) * repeatCount),
      ];

      const trials = outcomeCount * repeatCount;
      const result = runTaskSync(simulateEvent({ ...query, trials }, createDescendingDraws()));

      expect([...result.trialCountsByTotal]).toEqual(
        createHistogram(runTaskSync(countTotals(query.pool))),
      );
      expect([...result.hitCountsByTotal]).toEqual(
        createHistogram(runTaskSync(countFavourableByTotal(query))),
      );
    },
  );

  test("a last partial batch completes the requested trials", () => {
    const query = { ...parseQuery("7d6", condition), trials: 10_007 };
    const result = runTaskSync(simulateEvent(query, createSeededBytes(1)));
    expect([result.trialCount, sum(result.trialCountsByTotal)]).toEqual([10_007, 10_007]);
    expect(sum(result.hitCountsByTotal)).toBe(result.hitCount);
  });

  test("200 dice report progress at least every 50 trials", () => {
    const query = { ...parseQuery("200d100", condition), trials: 1_000 };
    let previousTrialCount = 0;
    for (const { trialCount } of simulateEvent(query, createSeededBytes(1))) {
      expect(trialCount - previousTrialCount).toBeLessThanOrEqual(50);
      previousTrialCount = trialCount;
    }
    expect(previousTrialCount).toBe(1_000);
  });
});
