import type { ConditionKindDefinition } from "../types";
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
  createTest(values) {
    const setSizes = sortDescending(values);
    return ({ faceCounts }) =>
      setSizes.every((size, index) => faceCounts.filter((count) => count >= size).length > index);
  },
};
