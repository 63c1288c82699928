import { createConditionAutomaton, type FaceAutomaton } from "../conditions";
import { countDice, MAX_DIE_COUNT } from "../dice";
import type { Task } from "../scheduler";
import type { Budget } from "./budget";
import {
  createFaceBands,
  createRemainingDiceLookup,
  END_BAND,
  getSmallerDice,
  type FaceBand,
} from "./faceBands";
import { countAllDice, type CountQuery } from "./query";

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

export interface StateLayer {
  readonly band: FaceBand;
  /** The states before `band` is read. */
  readonly nodes: readonly StateNode[];
  readonly edgeCount: number;
}

/** Each counted outcome follows one path from the single node of layer 0 to a settled node. */
export interface StateGraph {
  readonly layers: readonly StateLayer[];
  /** Whether the counted outcomes are the unfavourable ones. */
  readonly isComplement: boolean;
}

const SETTLED_STATE = -1;
const KEYS_PER_STATE = MAX_DIE_COUNT + 1;

const STEPS_PER_CLAUSE_READ = 2;
const STEPS_PER_NODE = 8;
const BYTES_PER_NODE_AND_CLAUSE = 140;
const BYTES_PER_EDGE = 8;

/** Returns the next layer's nodes, initially none, and a function that links one node to them. */
function createLayerBuilder(query: CountQuery, automaton: FaceAutomaton, band: FaceBand) {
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

  /** Returns the number of automaton transitions that it evaluated. */
  function linkSuccessors(node: StateNode): number {
    const { state, freeCount } = node;
    const eligibleCount = freeCount - smallerCount;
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

/** Walks the faces from high to low and merges equal states. Returns null past the budget. */
export function* buildStateGraph(query: CountQuery, budget: Budget): Task<StateGraph | null> {
  const automaton = createConditionAutomaton(query.condition, countAllDice(query));
  const stepsPerRead = STEPS_PER_CLAUSE_READ * query.condition.clauses.length;
  const bytesPerNode = BYTES_PER_NODE_AND_CLAUSE * query.condition.clauses.length;
  const freeCount = countDice(query.pool);
  const layers: StateLayer[] = [];
  let nodes: StateNode[] = [
    { index: 0, state: automaton.initialState, freeCount, isSettled: false, successors: [] },
  ];

  for (const band of createFaceBands(query, automaton)) {
    const { nextNodes, linkSuccessors } = createLayerBuilder(query, automaton, band);
    let edgeCount = 0;
    for (const node of nodes) {
      if (node.isSettled) continue;
      const previousNodeCount = nextNodes.length;
      const readCount = linkSuccessors(node);
      const newNodeCount = nextNodes.length - previousNodeCount;
      const stepCount = STEPS_PER_NODE * newNodeCount + stepsPerRead * readCount;
      const byteCount = bytesPerNode * newNodeCount + BYTES_PER_EDGE * node.successors.length;
      edgeCount += node.successors.length;
      if (!budget.reserveSteps(stepCount, byteCount)) return null;
      if (budget.shouldYieldAfter(stepCount)) yield;
    }
    layers.push({ band, nodes, edgeCount });
    nodes = nextNodes;
    yield;
  }
  layers.push({ band: END_BAND, nodes, edgeCount: 0 });
  return { layers, isComplement: automaton.holdsForLargeCounts };
}
