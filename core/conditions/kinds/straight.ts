import type { ConditionKindDefinition } from "../types";
import { FAILS, HOLDS_SATURATED } from "../verdict";
import { createCountField } from "./fields";

export const straight: ConditionKindDefinition = {
  title: "Straight",
  example: "4 values in a row, such as 2, 3, 4, 5",
  fields: [createCountField("Length", 3, 2)],
  describeClause: ([length], isNegated) =>
    `the roll has ${isNegated ? "no" : "a"} straight of ${length}`,
  createTest([length = 0]) {
    return ({ faces, faceCounts }) => {
      for (let index = 0; index < faces.length; index++) {
        const firstFace = faces[index] ?? 0;
        if (faceCounts[firstFace - 1]) continue;
        let runLength = 1;
        while (faceCounts[firstFace + runLength]) runLength++;
        if (runLength >= length) return true;
      }
      return false;
    };
  },
  createAutomaton: ([length = 0]) => ({
    initialState: 0,
    holdsForLargeCounts: true,
    isBoundary: () => true,
    readFace(previousRunLength, _face, count, { dieCount, maxFace }) {
      const runLength = count > 0 ? previousRunLength + 1 : 0;
      if (runLength >= length) return HOLDS_SATURATED;
      const missingCount = length - runLength;
      return dieCount < missingCount || maxFace < missingCount ? FAILS : runLength;
    },
  }),
};
