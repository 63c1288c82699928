import { range, sum } from "d3-array";

import type { ConditionKindDefinition, FaceAutomaton, TallyTest } from "../types";
import { FAILS, HOLDS_SATURATED } from "../verdict";
import { createCountField } from "./fields";

const MIN_SET_SIZE = 2;

const NAMES_BY_SET_SIZES: Record<string, string> = {
  "2": "a pair",
  "2,2": "two pairs",
  "2,2,2": "three pairs",
  "2,2,2,2": "four pairs",
  "3,2": "a full house",
};

function sortDescending(setSizes: readonly number[]): number[] {
  return [...setSizes].sort((left, right) => right - left);
}

function describeSets(setSizes: readonly number[]): string {
  const description =
    setSizes.length === 1
      ? `${setSizes[0]} of a kind`
      : `sets of ${setSizes.slice(0, -1).join(", ")} and ${setSizes.at(-1)} of a kind`;
  return NAMES_BY_SET_SIZES[setSizes.join()] ?? description;
}

/** Gives each set, largest first, any unused face that enough dice show. */
function createSetsTest(setSizes: readonly number[]): TallyTest {
  return ({ faces, faceCounts }) => {
    const usedFaces: number[] = [];
    let dieIndex = 0;
    while (dieIndex < faces.length && usedFaces.length < setSizes.length) {
      const face = faces[dieIndex++] ?? 0;
      const isLargeEnough = (faceCounts[face] ?? 0) >= (setSizes[usedFaces.length] ?? 0);
      if (isLargeEnough && !usedFaces.includes(face)) {
        usedFaces.push(face);
        dieIndex = 0;
      }
    }
    return usedFaces.length === setSizes.length;
  };
}

/** The state has one bit per missing set. Each face fills the largest missing set that it can. */
function createSetsAutomaton(setSizes: readonly number[]): FaceAutomaton {
  const maskCount = 1 << setSizes.length;
  const missingDieCounts = range(maskCount).map((mask) =>
    sum(setSizes, (size, index) => (mask & (1 << index) ? size : 0)),
  );
  return {
    initialState: maskCount - 1,
    holdsForLargeCounts: true,
    isBoundary: () => true,
    readFace(previousMask, _face, count, { dieCount }) {
      let mask = previousMask;
      for (let index = 0; index < setSizes.length && mask === previousMask; index++) {
        if (count >= (setSizes[index] ?? 0)) mask &= ~(1 << index);
      }
      if (mask === 0) return HOLDS_SATURATED;
      return dieCount < (missingDieCounts[mask] ?? 0) ? FAILS : mask;
    },
  };
}

export const ofAKind: ConditionKindDefinition = {
  title: "Matching sets",
  example: "A full house: a set of 3 and a set of 2",
  fields: [
    createCountField("Set size", 2, MIN_SET_SIZE),
    ...["Second set", "Third set", "Fourth set"].map((label) => ({
      ...createCountField(label, 2, MIN_SET_SIZE),
      isOptional: true,
    })),
  ],
  describeClause: (values, isNegated) =>
    `the roll ${isNegated ? "does not have" : "has"} ${describeSets(sortDescending(values))}`,
  createTest: (values) => createSetsTest(sortDescending(values)),
  createAutomaton: (values) => createSetsAutomaton(sortDescending(values)),
};
