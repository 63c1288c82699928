import { sum } from "d3-array";

import { createArrayInChunks } from "../chunks";
import { createTotalTest, getTotalRange } from "../conditions";
import type { Task } from "../scheduler";
import { Budget } from "./budget";
import { countPathTotals } from "./pathTotals";
import type { Polynomial } from "./polynomial";
import { countAllDice, type CountQuery } from "./query";
import { buildStateGraph } from "./stateGraph";
import { countTotals, type TotalCounts } from "./totals";

/** Returns the favourable counts by total or, if `isComplement`, the unfavourable ones. */
function* countFaceClauses(
  query: CountQuery,
  budget: Budget,
): Task<{ counts: Polynomial; isComplement: boolean } | null> {
  const { operator, clauses } = query.condition;
  // An empty "and" holds for all outcomes, and an empty "or" for none.
  if (clauses.length === 0) return { counts: [], isComplement: operator === "and" };
  const graph = yield* buildStateGraph(query, budget);
  if (graph === null) return null;
  const counts = yield* countPathTotals(graph, query.pool, budget);
  return counts && { counts, isComplement: graph.isComplement };
}

/**
 * Counts the favourable outcomes of each total, held values included in the total.
 * Null means that the budget was exceeded.
 */
export function* countFavourableByTotal(
  query: CountQuery,
  budget = new Budget(query.pool),
): Task<TotalCounts | null> {
  const { operator, clauses } = query.condition;
  const dieCount = countAllDice(query);
  const totalClauses = clauses.filter((clause) => getTotalRange(clause, dieCount) !== null);
  const faceClauses = clauses.filter((clause) => !totalClauses.includes(clause));
  const testTotal =
    totalClauses.length > 0 ? createTotalTest({ operator, clauses: totalClauses }, dieCount) : null;

  const faceQuery = { ...query, condition: { operator, clauses: faceClauses } };
  const byFaces = yield* countFaceClauses(faceQuery, budget);
  if (byFaces === null) return null;
  const totals = yield* countTotals(query.pool);
  const minTotal = totals.minTotal + sum(query.heldValues ?? []);
  const counts = yield* createArrayInChunks(totals.counts.length, (index) => {
    const outcomeCount = totals.counts[index] ?? 0n;
    const isTotalMet = testTotal?.(minTotal + index);
    if (operator === "and" && isTotalMet === false) return 0n;
    if (operator === "or" && isTotalMet === true) return outcomeCount;
    const count = byFaces.counts[index] ?? 0n;
    return byFaces.isComplement ? outcomeCount - count : count;
  });
  return { minTotal, counts };
}
