import { countDice, getMaxTotal, type Pool } from "../dice";
import type { Task } from "../scheduler";
import type { Budget } from "./budget";
import { countFaces, getSmallerDice, type FaceBand } from "./faceBands";
import type { StateNode } from "./layerBuilder";
import { addScaledPolynomial, convolveWithDie, type Polynomial } from "./polynomial";
import type { StateGraph } from "./stateGraph";
import { countTotals } from "./totals";
import { createWaysLookup } from "./ways";

/** The fixed cost of one operation on a polynomial, in coefficients. */
const POLYNOMIAL_OVERHEAD = 8;

/** Estimates the work from the shape of the graph, so that too large a count is refused at once. */
function* reserveWork({ layers }: StateGraph, pool: Pool, budget: Budget): Task<boolean> {
  let operationCount = 0;
  let maxStoredCount = 0;
  let previousStoredCount = 0;
  for (const { band, nodes } of layers) {
    const smallerDice = getSmallerDice(pool, band);
    const smallerCount = countDice(smallerDice);
    const minLength = POLYNOMIAL_OVERHEAD + getMaxTotal(smallerDice) - smallerCount;
    const getLength = (freeCount: number, maxFace: number) =>
      minLength + (freeCount - smallerCount) * (maxFace - 1);
    let storedCount = 0;
    for (const { freeCount, isSettled, successors } of nodes) {
      const length = getLength(freeCount, band.maxFace);
      const maxCount = freeCount - (successors.at(-1)?.freeCount ?? freeCount);
      storedCount += length;
      if (isSettled) operationCount += length * (smallerDice.length + 2);
      if (countFaces(band) > 1) operationCount += length * maxCount;
      for (const next of successors) operationCount += getLength(next.freeCount, band.minFace - 1);
      if (budget.shouldYieldAfter(POLYNOMIAL_OVERHEAD + successors.length)) yield;
    }
    maxStoredCount = Math.max(maxStoredCount, previousStoredCount + storedCount);
    previousStoredCount = storedCount;
  }
  return budget.reserveArithmetic(operationCount, maxStoredCount);
}

/** Counts the outcomes along the paths of `graph` by total. Returns null past the budget. */
export function* countPathTotals(
  graph: StateGraph,
  pool: Pool,
  budget: Budget,
): Task<Polynomial | null> {
  if (!(yield* reserveWork(graph, pool, budget))) return null;
  const getWays = createWaysLookup();
  let nextSuffixes: Polynomial[] = [];

  // Horner's rule in the band's polynomial: the term for `count` dice is convolved `count` times.
  function* sumSuccessors(
    { freeCount, successors }: StateNode,
    band: FaceBand,
    eligibleCount: number,
  ): Task<Polynomial> {
    const faceCount = countFaces(band);
    const pendingSuccessors = [...successors];
    let suffix: bigint[] = [];
    for (let next = pendingSuccessors.pop(); next; next = pendingSuccessors.pop()) {
      const count = freeCount - next.freeCount;
      const term = nextSuffixes[next.index] ?? [];
      const shift = count * (band.minFace - 1);
      yield* addScaledPolynomial(suffix, term, getWays(eligibleCount, count, 1), shift);
      if (budget.shouldYieldAfter(POLYNOMIAL_OVERHEAD + term.length)) yield;
      if (faceCount === 1) continue;

      const lowerCount = freeCount - (pendingSuccessors.at(-1)?.freeCount ?? freeCount);
      for (let dieIndex = lowerCount; dieIndex < count; dieIndex++) {
        suffix = yield* convolveWithDie(suffix, faceCount);
        if (budget.shouldYieldAfter(POLYNOMIAL_OVERHEAD + suffix.length)) yield;
      }
    }
    return suffix;
  }

  for (const { band, nodes } of [...graph.layers].reverse()) {
    const smallerDice = getSmallerDice(pool, band);
    const smallerCount = countDice(smallerDice);
    const suffixes: Polynomial[] = [];
    for (const node of nodes) {
      const eligibleCount = node.freeCount - smallerCount;
      if (node.isSettled) {
        const totals = yield* countTotals([
          ...smallerDice,
          { sides: band.maxFace, count: eligibleCount },
        ]);
        suffixes.push(totals.counts);
      } else {
        suffixes.push(yield* sumSuccessors(node, band, eligibleCount));
      }
    }
    nextSuffixes = suffixes;
  }
  return nextSuffixes[0] ?? [];
}
