import { createConditionAutomaton } from "../conditions";
import { countDice } from "../dice";
import type { Task } from "../scheduler";
import type { Budget } from "./budget";
import { createFaceBands, END_BAND, type FaceBand } from "./faceBands";
import { createLayerBuilder, type StateNode } from "./layerBuilder";
import { countAllDice, type CountQuery } from "./query";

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

// Approximate costs, for the budget.
const STEPS_PER_CLAUSE_READ = 2;
const STEPS_PER_NODE = 8;
const BYTES_PER_NODE_AND_CLAUSE = 140;
const BYTES_PER_EDGE = 8;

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
