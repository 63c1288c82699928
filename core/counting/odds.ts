import { max, sum } from "d3-array";

import { CONDITION_KINDS, getTotalRange } from "../conditions";
import { countOutcomes } from "../dice";
import type { Odds } from "../odds";
import type { Task } from "../scheduler";
import { Budget } from "./budget";
import { countFavourableByTotal } from "./favourableByTotal";
import { countMatchOutcomes } from "./matches";
import { PathCounter, type NodeCounts } from "./pathCounter";
import { sumCoefficients } from "./polynomial";
import { countAllDice, type CountQuery } from "./query";
import { buildStateGraph } from "./stateGraph";

function* countOverGraph(query: CountQuery, outcomes: bigint, budget: Budget): Task<bigint | null> {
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

function* countFavourable(query: CountQuery, outcomes: bigint): Task<bigint | null> {
  const { clauses } = query.condition;
  const onlyClause = clauses.length === 1 ? clauses[0] : undefined;
  const matchRule =
    onlyClause && CONDITION_KINDS[onlyClause.kind].getMatchRule?.(onlyClause.values);
  if (matchRule) {
    const count = yield* countMatchOutcomes(query, matchRule);
    return onlyClause.isNegated ? outcomes - count : count;
  }

  // A running total multiplies the states, so counting by total is tried first. Where that is too
  // large, the graph can still be small: a total far from the mean settles most states early.
  const budget = new Budget(query.pool);
  if (clauses.some((clause) => getTotalRange(clause, countAllDice(query)) !== null)) {
    const byTotal = yield* countFavourableByTotal(query, budget);
    if (byTotal) return yield* sumCoefficients(byTotal.counts);
  }
  return yield* countOverGraph(query, outcomes, budget);
}

/** Counts the exact odds. Null means that the budget was exceeded. */
export function* countOdds(query: CountQuery): Task<Odds | null> {
  const outcomes = countOutcomes(query.pool);
  const favourable = yield* countFavourable(query, outcomes);
  return favourable === null ? null : { favourable, outcomes };
}
