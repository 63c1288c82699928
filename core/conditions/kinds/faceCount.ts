import { formatQuantity } from "../../format";
import type { IntegerRange } from "../../integerRange";
import { MAX_FACE } from "../rollTally";
import type { ConditionKindDefinition } from "../types";
import { createCountField, createFaceField } from "./fields";

/** Holds when the number of dice with a face in `faces` is in `dieCounts`. */
interface FaceCountRanges {
  readonly dieCounts: IntegerRange;
  readonly faces: IntegerRange;
}

function defineFaceCountRule(
  getRanges: (...values: number[]) => FaceCountRanges,
): Pick<ConditionKindDefinition, "createTest"> {
  return {
    createTest(values) {
      const { dieCounts, faces } = getRanges(...values);
      return (tally) => {
        const count = tally.faces.filter((face) => face >= faces.min && face <= faces.max).length;
        return count >= dieCounts.min && count <= dieCounts.max;
      };
    },
  };
}

function describeDiceShowing(dieCount: number): string {
  return formatQuantity(dieCount, "die shows", "dice show");
}

function describeMinDieCount(dieCount: number, isNegated: boolean): string {
  if (!isNegated) return `at least ${describeDiceShowing(dieCount)}`;
  return dieCount === 1 ? "no die shows" : `fewer than ${describeDiceShowing(dieCount)}`;
}

/** Returns the face with its indefinite article, such as "a 6" or "an 8". */
function describeFace(face: number): string {
  return `${/^(8.?|11|18)$/.test(String(face)) ? "an" : "a"} ${face}`;
}

export const atLeastKFace: ConditionKindDefinition = {
  title: "Enough high dice",
  example: "At least 2 dice show 5 or more",
  fields: [createCountField("Dice", 2), createFaceField(5)],
  describeClause: ([dieCount = 0, face], isNegated) =>
    `${describeMinDieCount(dieCount, isNegated)} ${face} or more`,
  ...defineFaceCountRule((dieCount, face) => ({
    dieCounts: { min: dieCount, max: Infinity },
    faces: { min: face, max: MAX_FACE },
  })),
};

export const exactlyKFace: ConditionKindDefinition = {
  title: "Exact number of high dice",
  example: "Exactly 1 die shows 5 or more",
  fields: [createCountField("Dice", 1, 0), createFaceField(5)],
  describeClause: ([dieCount = 0, face], isNegated) =>
    dieCount === 0
      ? `${describeMinDieCount(1, !isNegated)} ${face} or more`
      : `${isNegated ? "not " : ""}exactly ${describeDiceShowing(dieCount)} ${face} or more`,
  ...defineFaceCountRule((dieCount, face) => ({
    dieCounts: { min: dieCount, max: dieCount },
    faces: { min: face, max: MAX_FACE },
  })),
};

export const atLeastKEqual: ConditionKindDefinition = {
  title: "Enough of one face",
  example: "At least 2 dice show a 1",
  fields: [createCountField("Dice", 2), createFaceField(1)],
  describeClause: ([dieCount = 0, face = 0], isNegated) =>
    `${describeMinDieCount(dieCount, isNegated)} ${describeFace(face)}`,
  ...defineFaceCountRule((dieCount, face) => ({
    dieCounts: { min: dieCount, max: Infinity },
    faces: { min: face, max: face },
  })),
};

export const containsFace: ConditionKindDefinition = {
  title: "Contains a face",
  example: "Any die shows a 6",
  fields: [createFaceField(6)],
  describeClause: ([face = 0], isNegated) =>
    `${isNegated ? "no" : "any"} die shows ${describeFace(face)}`,
  ...defineFaceCountRule((face) => ({
    dieCounts: { min: 1, max: Infinity },
    faces: { min: face, max: face },
  })),
};
