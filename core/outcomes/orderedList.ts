import { sum } from "d3-array";

import { countFavourableByTotal, countOdds, countTotals, type TotalCounts } from "../counting";
import { accumulateCounts, sumCountsInRange } from "../cumulativeCounts";
import { countOutcomes, formatPool, listDieSides, removeFromPool, type Pool } from "../dice";
import type { IntegerRange } from "../integerRange";
import type { Task } from "../scheduler";
import {
  createOutcomeMatcher,
  PAGE_SIZE,
  type OutcomeList,
  type OutcomeQuery,
  type OutcomeRow,
} from "./outcomeList";

/** Visiting this many outcomes is faster than counting them. */
const MAX_VISITED_OUTCOMES = 100n;

function* sumTotals(counts: TotalCounts, totals: IntegerRange): Task<bigint> {
  return sumCountsInRange(yield* accumulateCounts(counts), totals);
}

function* countWithinTotals({ pool, totals }: OutcomeQuery, heldValues: number[]): Task<bigint> {
  if (totals === null) return countOutcomes(pool);
  const { minTotal, counts } = yield* countTotals(pool);
  return yield* sumTotals({ minTotal: minTotal + sum(heldValues), counts }, totals);
}

function* countSuccesses(
  { pool, condition, totals }: OutcomeQuery,
  heldValues: number[],
): Task<bigint> {
  if (totals === null) {
    const odds = yield* countOdds({ pool, condition, heldValues });
    if (odds) return odds.favourable;
  } else {
    const counts = yield* countFavourableByTotal({ pool, condition, heldValues });
    if (counts) return yield* sumTotals(counts, totals);
  }
  throw new RangeError(`pool ${formatPool(pool)} exceeds the counting budget of an outcome list`);
}

/** Counts the outcomes of `query.pool` that match `query` when they follow `heldValues`. */
function* countMatches(query: OutcomeQuery, heldValues: number[]): Task<number> {
  if (query.verdict === "succeeds") return Number(yield* countSuccesses(query, heldValues));
  const count = yield* countWithinTotals(query, heldValues);
  return Number(
    query.verdict === "all" ? count : count - (yield* countSuccesses(query, heldValues)),
  );
}

/** Lists outcomes in lexicographic order. A page skips the rows before it by counting them. */
export function* createOrderedList(query: OutcomeQuery): Task<OutcomeList> {
  const { matchesQuery, createRow } = createOutcomeMatcher(query);
  const levels = listDieSides(query.pool).map((sides, index, dieSides) => {
    const remainingPool: Pool = removeFromPool(query.pool, dieSides.slice(0, index + 1));
    return { sides, remainingPool, isCounted: countOutcomes(remainingPool) > MAX_VISITED_OUTCOMES };
  });

  function* createPage(pageIndex: number): Task<OutcomeRow[]> {
    const rows: OutcomeRow[] = [];
    let skipCount = pageIndex * PAGE_SIZE;

    function visitOutcome(values: number[]): void {
      if (!matchesQuery(values)) return;
      if (skipCount > 0) skipCount--;
      else rows.push(createRow(values, 1));
    }

    function* visitPrefix(prefix: number[]): Task<void> {
      const level = levels[prefix.length];
      if (!level) return visitOutcome(prefix);
      for (let face = 1; face <= level.sides && rows.length < PAGE_SIZE; face++) {
        const values = [...prefix, face];
        const matchCount = level.isCounted
          ? yield* countMatches({ ...query, pool: level.remainingPool }, values)
          : Infinity;
        if (matchCount <= skipCount) skipCount -= matchCount;
        else yield* visitPrefix(values);
        if (level.isCounted) yield;
      }
      yield;
    }

    yield* visitPrefix([]);
    return rows;
  }

  const rowCount = yield* countMatches(query, []);
  return { rowCount, outcomeCount: rowCount, createPage };
}
