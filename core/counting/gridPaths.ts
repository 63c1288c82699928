import { sum } from "d3-array";

import { countOutcomes, normalizePool, type DieSides } from "../dice";
import type { Task } from "../scheduler";
import { Budget } from "./budget";
import { PathCounter, type NodeCounts } from "./pathCounter";
import type { CountQuery } from "./query";
import { buildStateGraph, type StateLayer } from "./stateGraph";

export type CellLookup = (row: number, column: number) => bigint;

/** What all cells share whose higher die is in the band of `layer`. */
interface UpperPaths {
  readonly layer: StateLayer;
  /** Outcomes that were settled before either grid die was read. */
  readonly settledCount: bigint;
  /** Partial rolls that reach the next layer, with one grid die in the band and with both. */
  readonly singlePrefixes: NodeCounts;
  readonly doublePrefixes: NodeCounts;
}

/** The passes over each layer that all cells share. */
const SHARED_PASS_COUNT = 5;

function reserveWork(
  layers: readonly StateLayer[],
  lowLayerCount: number,
  budget: Budget,
): boolean {
  const operationCount = sum(layers, ({ nodes, edgeCount }, index) => {
    const passCount = SHARED_PASS_COUNT + Math.min(lowLayerCount, layers.length - index);
    return passCount * (edgeCount + 2 * nodes.length);
  });
  return budget.reserveArithmetic(operationCount, 2 * sum(layers, ({ nodes }) => nodes.length));
}

/** Returns one entry per layer, lowest band first. */
function* countUpperPaths(layers: readonly StateLayer[], paths: PathCounter): Task<UpperPaths[]> {
  const bothBelow = { inBandCount: 0, belowBandCount: 2 };
  const upperPaths: UpperPaths[] = [];
  let prefixes: NodeCounts = [1n];
  let settledCount = 0n;
  for (const layer of layers) {
    const settledSuffixes = yield* paths.countSuffixes(layer, [], bothBelow);
    settledCount += yield* paths.joinPaths(prefixes, settledSuffixes);
    upperPaths.push({
      layer,
      settledCount,
      singlePrefixes: yield* paths.countPrefixes(layer, prefixes, {
        inBandCount: 1,
        belowBandCount: 1,
      }),
      doublePrefixes: yield* paths.countPrefixes(layer, prefixes, {
        inBandCount: 2,
        belowBandCount: 0,
      }),
    });
    prefixes = yield* paths.countPrefixes(layer, prefixes, bothBelow);
    yield;
  }
  return upperPaths.reverse();
}

/** Counts the cells whose lower die is in the band of `low`. The index is the higher die's face. */
function* countCellsAbove(
  low: UpperPaths,
  higher: readonly UpperPaths[],
  lowerSuffixes: NodeCounts,
  paths: PathCounter,
): Task<bigint[]> {
  const cells: bigint[] = [];
  const sameBandCount = yield* paths.joinPaths(low.doublePrefixes, lowerSuffixes);
  fillBand(cells, low.layer, low.settledCount + sameBandCount);

  let suffixes = yield* paths.countSuffixes(low.layer, lowerSuffixes, {
    inBandCount: 1,
    belowBandCount: 0,
  });
  for (const { layer, settledCount, singlePrefixes } of higher) {
    fillBand(cells, layer, settledCount + (yield* paths.joinPaths(singlePrefixes, suffixes)));
    suffixes = yield* paths.countSuffixes(layer, suffixes, { inBandCount: 0, belowBandCount: 1 });
    yield;
  }
  return cells;
}

function fillBand<Item>(itemsByFace: Item[], { band }: StateLayer, item: Item): void {
  for (let face = band.minFace; face <= band.maxFace; face++) itemsByFace[face] = item;
}

/**
 * Counts all cells on one graph, which includes the two grid dice. The paths above the higher die
 * and below the lower die are counted once, and those between them once per band of the lower die.
 */
export function* createGraphCellLookup(
  query: CountQuery,
  rowSides: DieSides,
  columnSides: DieSides,
): Task<CellLookup | null> {
  const gridDice = [rowSides, columnSides].map((sides) => ({ sides, count: 1 }));
  const pool = normalizePool([...query.pool, ...gridDice]);
  const budget = new Budget(pool);
  const graph = yield* buildStateGraph({ ...query, pool }, budget);
  if (graph === null) return null;
  const lowLayers = graph.layers.filter(
    ({ band }) => band.maxFace <= Math.min(rowSides, columnSides),
  );
  if (!reserveWork(graph.layers, lowLayers.length, budget)) return null;

  const paths = new PathCounter(query.pool, budget);
  const upperPaths = yield* countUpperPaths(graph.layers, paths);
  const cellsByLowFace: bigint[][] = [];
  let suffixes: NodeCounts = [];
  for (const [index, low] of upperPaths.slice(0, lowLayers.length).entries()) {
    const cells = yield* countCellsAbove(low, upperPaths.slice(index + 1), suffixes, paths);
    fillBand(cellsByLowFace, low.layer, cells);
    suffixes = yield* paths.countSuffixes(low.layer, suffixes);
  }

  const outcomes = countOutcomes(query.pool);
  return (row, column) => {
    const counted = cellsByLowFace[Math.min(row, column)]?.[Math.max(row, column)] ?? 0n;
    return graph.isComplement ? outcomes - counted : counted;
  };
}
