import type { ConditionKindDefinition } from "../types";
import { createCountField } from "./fields";

export const straight: ConditionKindDefinition = {
  title: "Straight",
  example: "4 values in a row, such as 2, 3, 4, 5",
  fields: [createCountField("Length", 3, 2)],
  describeClause: ([length], isNegated) =>
    `the roll has ${isNegated ? "no" : "a"} straight of ${length}`,
  createTest:
    ([length = 0]) =>
    ({ faceCounts }) => {
      let runLength = 0;
      return faceCounts.some((count) => (runLength = count > 0 ? runLength + 1 : 0) >= length);
    },
};
