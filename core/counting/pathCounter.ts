import { countDice, countOutcomes, type Pool } from "../dice";
import type { Task } from "../scheduler";
import type { Budget } from "./budget";
import { countFaces, getSmallerDice, type FaceBand } from "./faceBands";
import type { StateLayer } from "./stateGraph";
import { createWaysLookup } from "./ways";

/** One count for each node of a layer. */
export type NodeCounts = readonly bigint[];

/** Dice of the graph that have one given value, so they take part in paths but add no choices. */
interface FixedDice {
  readonly inBandCount: number;
  readonly belowBandCount: number;
}

const NO_FIXED_DICE: FixedDice = { inBandCount: 0, belowBandCount: 0 };
const STEPS_PER_NODE = 8;

/** Counts the outcomes of `pool` along the paths of a state graph, one layer at a time. */
export class PathCounter {
  private readonly getWays = createWaysLookup();

  constructor(
    private readonly pool: Pool,
    private readonly budget: Budget,
  ) {}

  /** Counts the outcomes that follow each node of `layer`, given those of the next layer. */
  *countSuffixes(
    { band, nodes }: StateLayer,
    nextSuffixes: NodeCounts,
    fixedDice = NO_FIXED_DICE,
  ): Task<NodeCounts> {
    const ineligibleCount = this.countIneligibleDice(band, fixedDice);
    const faceCount = countFaces(band);
    const suffixes: bigint[] = [];
    let smallerOutcomes: bigint | undefined;
    for (const { freeCount, isSettled, successors } of nodes) {
      const eligibleCount = freeCount - ineligibleCount;
      let suffix = 0n;
      if (isSettled && eligibleCount >= 0) {
        smallerOutcomes ??= countOutcomes(getSmallerDice(this.pool, band));
        suffix = BigInt(band.maxFace) ** BigInt(eligibleCount) * smallerOutcomes;
      }
      for (const successor of successors) {
        const count = freeCount - successor.freeCount - fixedDice.inBandCount;
        const nextSuffix = nextSuffixes[successor.index];
        if (nextSuffix) suffix += this.getWays(eligibleCount, count, faceCount) * nextSuffix;
      }
      suffixes.push(suffix);
      if (this.budget.shouldYieldAfter(STEPS_PER_NODE + successors.length)) yield;
    }
    return suffixes;
  }

  /** Counts the partial rolls that reach each node of the next layer, given those of `layer`. */
  *countPrefixes(
    { band, nodes }: StateLayer,
    prefixes: NodeCounts,
    fixedDice: FixedDice,
  ): Task<NodeCounts> {
    const ineligibleCount = this.countIneligibleDice(band, fixedDice);
    const faceCount = countFaces(band);
    const nextPrefixes: bigint[] = [];
    for (const { index, freeCount, successors } of nodes) {
      const prefix = prefixes[index] ?? 0n;
      for (const successor of successors) {
        const count = freeCount - successor.freeCount - fixedDice.inBandCount;
        const ways = this.getWays(freeCount - ineligibleCount, count, faceCount);
        nextPrefixes[successor.index] = (nextPrefixes[successor.index] ?? 0n) + ways * prefix;
      }
      if (this.budget.shouldYieldAfter(STEPS_PER_NODE + successors.length)) yield;
    }
    return nextPrefixes;
  }

  /** Counts the outcomes whose paths pass through one layer. */
  *joinPaths(prefixes: NodeCounts, suffixes: NodeCounts): Task<bigint> {
    let outcomeCount = 0n;
    for (let index = 0; index < suffixes.length; index++) {
      const suffix = suffixes[index];
      if (suffix) outcomeCount += (prefixes[index] ?? 0n) * suffix;
      if (this.budget.shouldYieldAfter(1)) yield;
    }
    return outcomeCount;
  }

  private countIneligibleDice(band: FaceBand, { inBandCount, belowBandCount }: FixedDice): number {
    return countDice(getSmallerDice(this.pool, band)) + inBandCount + belowBandCount;
  }
}
