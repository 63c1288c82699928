import type { FaceAutomaton } from "../conditions";
import { countDice, MAX_DIE_COUNT } from "../dice";
import { createRemainingDiceLookup, getSmallerDice, type FaceBand } from "./faceBands";
import type { CountQuery } from "./query";

/** Stands for all partial rolls with the same automaton state and as many dice left. */
export interface StateNode {
  /** The index in its layer. */
  readonly index: number;
  readonly state: number;
  /** The number of free dice that have no value yet. */
  readonly freeCount: number;
  /** Whether every value of the remaining dice is counted. Such a node has no successors. */
  readonly isSettled: boolean;
  /** Nodes of the next layer, by ascending number of dice that show this layer's band. */
  successors: readonly StateNode[];
}

interface LayerBuilder {
  /** The next layer, which grows as nodes are linked to it. */
  readonly nextNodes: StateNode[];
  /** Sets `node.successors`. Returns the number of automaton transitions that it evaluated. */
  linkSuccessors(node: StateNode): number;
}

const SETTLED_STATE = -1;
const KEYS_PER_STATE = MAX_DIE_COUNT + 1;

/** Rolls with the automaton's result for large counts get no edge, which keeps the graph small. */
export function createLayerBuilder(
  query: CountQuery,
  automaton: FaceAutomaton,
  band: FaceBand,
): LayerBuilder {
  const { pool, heldValues = [] } = query;
  const { minFace, maxFace } = band;
  const heldCount = heldValues.filter((value) => value >= minFace && value <= maxFace).length;
  const smallerCount = countDice(getSmallerDice(pool, band));
  const getRemainingDice = createRemainingDiceLookup(query, band);
  const nextNodes: StateNode[] = [];
  const nextNodesByKey = new Map<number, StateNode>();
  const successorBuffer: StateNode[] = [];

  function internNode(state: number, freeCount: number): StateNode {
    const key = state * KEYS_PER_STATE + freeCount;
    let node = nextNodesByKey.get(key);
    if (node === undefined) {
      const isSettled = state === SETTLED_STATE;
      node = { index: nextNodes.length, state, freeCount, isSettled, successors: [] };
      nextNodes.push(node);
      nextNodesByKey.set(key, node);
    }
    return node;
  }

  function linkSuccessors(node: StateNode): number {
    const { state, freeCount } = node;
    const eligibleCount = freeCount - smallerCount;
    // In the lowest band, every remaining die must take its value.
    const minCount = minFace === 1 ? eligibleCount : 0;
    let readCount = 0;
    let successorCount = 0;
    for (let count = minCount; count <= eligibleCount; count++) {
      readCount++;
      const remaining = getRemainingDice(freeCount - count);
      const next = automaton.readFace(state, minFace, heldCount + count, remaining);
      if (typeof next === "number") {
        successorBuffer[successorCount++] = internNode(next, freeCount - count);
      } else if (next.holds !== automaton.holdsForLargeCounts) {
        successorBuffer[successorCount++] = internNode(SETTLED_STATE, freeCount - count);
      } else if (next.isSaturated) {
        break;
      }
    }
    // A slice has no spare capacity, which an array grown by push would keep.
    node.successors = successorBuffer.slice(0, successorCount);
    return readCount;
  }

  return { nextNodes, linkSuccessors };
}
