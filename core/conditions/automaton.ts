import type { Condition } from "./condition";
import { CONDITION_KINDS } from "./kinds";
import type { AutomatonState, FaceAutomaton } from "./types";
import { getVerdict } from "./verdict";

function negateAutomaton(automaton: FaceAutomaton): FaceAutomaton {
  return {
    ...automaton,
    holdsForLargeCounts: !automaton.holdsForLargeCounts,
    readFace(state, face, count, remaining) {
      const next = automaton.readFace(state, face, count, remaining);
      return typeof next === "number" ? next : getVerdict(!next.holds, next.isSaturated);
    },
  };
}

/** Builds the product automaton. Its state is the index of a pair of states. */
function joinAutomata(
  left: FaceAutomaton,
  right: FaceAutomaton,
  operator: Condition["operator"],
): FaceAutomaton {
  const shortCircuitResult = operator === "or";
  // A side that was decided on an earlier face has that result for every count.
  const decidedState = getVerdict(!shortCircuitResult, true);
  const pairs: { leftState: AutomatonState; rightState: AutomatonState }[] = [];
  const pairIndexes = new Map<AutomatonState, Map<AutomatonState, number>>();

  function internPair(leftState: AutomatonState, rightState: AutomatonState): number {
    let indexesByRightState = pairIndexes.get(leftState);
    if (indexesByRightState === undefined) {
      indexesByRightState = new Map();
      pairIndexes.set(leftState, indexesByRightState);
    }
    let index = indexesByRightState.get(rightState);
    if (index === undefined) {
      index = pairs.push({ leftState, rightState }) - 1;
      indexesByRightState.set(rightState, index);
    }
    return index;
  }

  return {
    initialState: internPair(left.initialState, right.initialState),
    holdsForLargeCounts:
      left.holdsForLargeCounts === shortCircuitResult
        ? shortCircuitResult
        : right.holdsForLargeCounts,
    isBoundary: (face) => left.isBoundary(face) || right.isBoundary(face),
    readFace(state, face, count, remaining) {
      const pair = pairs[state];
      if (pair === undefined) throw new RangeError(`state ${state} is not a pair index`);
      let { leftState, rightState } = pair;

      if (typeof leftState === "number")
        leftState = left.readFace(leftState, face, count, remaining);
      if (typeof leftState !== "number" && leftState.holds === shortCircuitResult) return leftState;
      if (typeof rightState === "number")
        rightState = right.readFace(rightState, face, count, remaining);
      if (typeof rightState === "number") {
        return internPair(typeof leftState === "number" ? leftState : decidedState, rightState);
      }
      if (rightState.holds === shortCircuitResult) return rightState;
      if (typeof leftState === "number") return internPair(leftState, decidedState);
      return leftState.isSaturated ? rightState : leftState;
    },
  };
}

export function createConditionAutomaton(
  { operator, clauses }: Condition,
  dieCount: number,
): FaceAutomaton {
  // Nested to the right, so that an inner join stores no pair for a roll that is already decided.
  return clauses
    .map(({ kind, values, isNegated }) => {
      const automaton = CONDITION_KINDS[kind].createAutomaton(values, dieCount);
      return isNegated ? negateAutomaton(automaton) : automaton;
    })
    .reduceRight((right, left) => joinAutomata(left, right, operator));
}
