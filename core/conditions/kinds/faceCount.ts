import { formatQuantity } from "../../format";
import type { IntegerRange } from "../../integerRange";
import { MAX_FACE, type RollTally } from "../rollTally";
import type { ConditionKindDefinition, MatchRule } from "../types";
import { getRangeVerdict } from "../verdict";
import { createCountField, createFaceField } from "./fields";

function countDiceInRange({ faces, faceCounts }: RollTally, { min, max }: IntegerRange): number {
  if (min === max) return faceCounts[min] ?? 0;
  let matchCount = 0;
  for (let index = 0; index < faces.length; index++) {
    const face = faces[index] ?? 0;
    if (face >= min && face <= max) matchCount++;
  }
  return matchCount;
}

function defineFaceCountRule(
  getRule: (...values: number[]) => MatchRule,
): Pick<ConditionKindDefinition, "getMatchRule" | "createTest" | "createAutomaton"> {
  return {
    getMatchRule: (values) => getRule(...values),
    createTest(values) {
      const { countRange, faceRange } = getRule(...values);
      return (tally) => {
        const matchCount = countDiceInRange(tally, faceRange);
        return matchCount >= countRange.min && matchCount <= countRange.max;
      };
    },
    createAutomaton(values) {
      const { countRange, faceRange } = getRule(...values);
      return {
        initialState: 0,
        holdsForLargeCounts: countRange.max === Infinity,
        isBoundary: (face) => face === faceRange.min || face === faceRange.max + 1,
        readFace(previousMatchCount, face, count, { dieCount, maxFace }) {
          const isMatch = face >= faceRange.min && face <= faceRange.max;
          const matchCount = previousMatchCount + (isMatch ? count : 0);
          const maxMatchCount = matchCount + (maxFace >= faceRange.min ? dieCount : 0);
          return getRangeVerdict(matchCount, maxMatchCount, countRange) ?? matchCount;
        },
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
    countRange: { min: dieCount, max: Infinity },
    faceRange: { min: face, max: MAX_FACE },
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
    countRange: { min: dieCount, max: dieCount },
    faceRange: { min: face, max: MAX_FACE },
  })),
};

export const atLeastKEqual: ConditionKindDefinition = {
  title: "Enough of one face",
  example: "At least 2 dice show a 1",
  fields: [createCountField("Dice", 2), createFaceField(1)],
  describeClause: ([dieCount = 0, face = 0], isNegated) =>
    `${describeMinDieCount(dieCount, isNegated)} ${describeFace(face)}`,
  ...defineFaceCountRule((dieCount, face) => ({
    countRange: { min: dieCount, max: Infinity },
    faceRange: { min: face, max: face },
  })),
};

export const containsFace: ConditionKindDefinition = {
  title: "Contains a face",
  example: "Any die shows a 6",
  fields: [createFaceField(6)],
  describeClause: ([face = 0], isNegated) =>
    `${isNegated ? "no" : "any"} die shows ${describeFace(face)}`,
  ...defineFaceCountRule((face) => ({
    countRange: { min: 1, max: Infinity },
    faceRange: { min: face, max: face },
  })),
};
