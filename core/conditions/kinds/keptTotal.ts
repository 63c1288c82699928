import { range } from "d3-array";

import { formatInteger } from "../../format";
import type { RollTally } from "../rollTally";
import type { ConditionKindDefinition, FaceAutomaton } from "../types";
import { FAILS, HOLDS_SATURATED } from "../verdict";
import { createCountField, createTotalField } from "./fields";

type KeptEnd = "highest" | "lowest";

function sumKeptDice(
  { faces, faceCounts, total }: RollTally,
  end: KeptEnd,
  keptCount: number,
): number {
  if (keptCount >= faces.length) return total;
  const faceStep = end === "highest" ? -1 : 1;
  let face = end === "highest" ? Math.max(...faces) : Math.min(...faces);
  let keptTotal = 0;
  for (let missingCount = keptCount; missingCount > 0; face += faceStep) {
    const count = faceCounts[face] ?? 0;
    keptTotal += face * (count < missingCount ? count : missingCount);
    missingCount -= count;
  }
  return keptTotal;
}

/** The state is the amount that the kept dice are still short of `minTotal`. */
function createKeptTotalAutomaton(
  end: KeptEnd,
  keptCount: number,
  minTotal: number,
  dieCount: number,
): FaceAutomaton {
  // Element n is the number of kept dice among the n lowest.
  const keptCounts = range(dieCount + 1).map((lowCount) =>
    end === "lowest" ? Math.min(lowCount, keptCount) : Math.max(0, lowCount - dieCount + keptCount),
  );
  // One kept die on this face or a higher one is enough, even if all the others show 1.
  const sufficientFace = minTotal - (keptCount - 1);
  return {
    initialState: minTotal,
    holdsForLargeCounts: true,
    isBoundary: (face) => face <= sufficientFace,
    readFace(previousDeficit, face, count, remaining) {
      const keptBelowCount = keptCounts[remaining.dieCount] ?? 0;
      const keptOnFaceCount = (keptCounts[remaining.dieCount + count] ?? 0) - keptBelowCount;
      const deficit = previousDeficit - face * keptOnFaceCount;
      if (deficit <= keptBelowCount) return HOLDS_SATURATED;
      if (deficit > keptBelowCount * remaining.maxFace) return FAILS;
      const droppedBelowCount = remaining.dieCount - keptBelowCount;
      return deficit > remaining.maxTotal - droppedBelowCount ? FAILS : deficit;
    },
  };
}

function defineKeptTotalKind(end: KeptEnd, example: string): ConditionKindDefinition {
  return {
    title: `Keep the ${end}`,
    example,
    fields: [createCountField("Dice kept", 1), createTotalField("Total", 5)],
    describeClause([keptCount, total = 0], isNegated) {
      const subject =
        keptCount === 1 ? `the ${end} die is` : `the ${keptCount} ${end} dice add up to`;
      return `${subject} ${isNegated ? "less than" : "at least"} ${formatInteger(total)}`;
    },
    getTotalRange: ([keptCount = 0, min = 0], dieCount) =>
      keptCount >= dieCount ? { min, max: Infinity } : null,
    createTest([keptCount = 0, minTotal = 0]) {
      return (tally) => sumKeptDice(tally, end, keptCount) >= minTotal;
    },
    createAutomaton: ([keptCount = 0, minTotal = 0], dieCount) =>
      createKeptTotalAutomaton(end, Math.min(keptCount, dieCount), minTotal, dieCount),
  };
}

export const highestGte = defineKeptTotalKind("highest", "The best 3 of 4×D6 make 16 or more");
export const lowestGte = defineKeptTotalKind("lowest", "The worse of 2×D20 is 11 or more");
