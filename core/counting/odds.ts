import { max, sum } from "d3-array";

import { getTotalRange } from "../conditions";
import { countOutcomes } from "../dice";
import type { Odds } from "../odds";
import type { Task } from "../scheduler";
import { Budget } from "./budget";
import { countFavourableByTotal } from "./favourableByTotal";
import { PathCounter, type NodeCounts } from "./pathCounter";
import { sumCoefficients } from "./polynomial";
import { countAllDice, type CountQuery } from "./query";
import { buildStateGraph } from "./stateGraph";

function* countOverGraph(query: CountQuery, outcomes: bigint): Task<bigint | null> {
  const budget = new Budget(query.pool);
  const graph = yield* buildStateGraph(query, budget);
  if (graph === null) return null;
  const edgeCount = sum(graph.layers, (layer) => layer.edgeCount);
  const maxNodeCount = max(graph.layers, (layer) => layer.nodes.length) ?? 0;
  if (!budget.reserveArithmetic(edgeCount, 2 * maxNodeCount)) return null;

  const paths = new PathCounter(query.pool, budget);
  let suffixes: NodeCounts = [];
  for (const layer of [...graph.layers].reverse()) {
    suffixes = yield* paths.countSuffixes(layer, suffixes);
  }
  const [counted = 0n] = suffixes;
  return graph.isComplement ? outcomes - counted : counted;
}

/** Counts the exact odds. Null means that the budget was exceeded. */
export function* countOdds(query: CountQuery): Task<Odds | null> {
  const outcomes = countOutcomes(query.pool);
  const dieCount = countAllDice(query);
  // A running total multiplies the states, so counting by total is tried first. Where that is too
  // large, the graph can still be small: a total far from the mean settles most states early.
  const hasTotalClause = query.condition.clauses.some((clause) => getTotalRange(clause, dieCount));
  const byTotal = hasTotalClause ? yield* countFavourableByTotal(query) : null;
  const favourable = yield* byTotal
    ? sumCoefficients(byTotal.counts)
    : countOverGraph(query, outcomes);
  return favourable === null ? null : { favourable, outcomes };
}
