import type { ConditionKindDefinition } from "../types";

export const allEqual: ConditionKindDefinition = {
  title: "All dice equal",
  example: "Doubles on 2×D6",
  fields: [],
  describeClause: (_values, isNegated) => `${isNegated ? "not " : ""}all dice show the same value`,
  createTest:
    () =>
    ({ faces, faceCounts }) =>
      faceCounts[faces[0] ?? 0] === faces.length,
};
