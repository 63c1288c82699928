import { createRollTally, createTallyTest, type Condition } from "../conditions";
import { countDice, type Pool } from "../dice";
import type { RandomSource } from "../random";
import { createDrawGroups } from "./drawGroups";
import type { TrialRunner } from "./types";

/** For conditions on the faces: unpacks every die of every trial. */
export function createFaceTrialRunner(
  pool: Pool,
  condition: Condition,
  random: RandomSource,
): TrialRunner {
  const testTally = createTallyTest(condition);
  const groups = createDrawGroups(pool);
  const faces = Array.from({ length: countDice(pool) }, () => 0);
  const tally = createRollTally(faces);

  function rollDice(): void {
    const faceCounts = tally.faceCounts.fill(0);
    let total = 0;
    let dieIndex = 0;
    for (const { sides, dieCount, bound, drawCount } of groups) {
      for (let drawIndex = 0; drawIndex < drawCount; drawIndex++) {
        let digits = random.drawBelow(bound);
        for (let digitIndex = 0; digitIndex < dieCount; digitIndex++) {
          const quotient = (digits / sides) | 0;
          const face = digits - quotient * sides + 1;
          digits = quotient;
          faces[dieIndex++] = face;
          faceCounts[face] = (faceCounts[face] ?? 0) + 1;
          total += face;
        }
      }
    }
    tally.total = total;
  }

  return (trialCount, { trialCountsByTotal, hitCountsByTotal }) => {
    let hitCount = 0;
    for (let trial = 0; trial < trialCount; trial++) {
      rollDice();
      const { total } = tally;
      trialCountsByTotal[total] = (trialCountsByTotal[total] ?? 0) + 1;
      if (testTally(tally)) {
        hitCountsByTotal[total] = (hitCountsByTotal[total] ?? 0) + 1;
        hitCount++;
      }
    }
    return hitCount;
  };
}
