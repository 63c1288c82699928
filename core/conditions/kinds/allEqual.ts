import type { ConditionKindDefinition } from "../types";
import { FAILS, HOLDS } from "../verdict";

export const allEqual: ConditionKindDefinition = {
  title: "All dice equal",
  example: "Doubles on 2×D6",
  fields: [],
  describeClause: (_values, isNegated) => `${isNegated ? "not " : ""}all dice show the same value`,
  createTest: () => (tally) => tally.faceCounts[tally.faces[0] ?? 0] === tally.faces.length,
  createAutomaton: (_values, dieCount) => ({
    initialState: 0,
    holdsForLargeCounts: false,
    isBoundary: () => true,
    readFace(state, _face, count) {
      if (count === dieCount) return HOLDS;
      return count === 0 ? state : FAILS;
    },
  }),
};
