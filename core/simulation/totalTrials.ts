import { createArrayInChunks, runInChunks } from "../chunks";
import { getMaxTotal, type Pool } from "../dice";
import { DRAW_RANGE, getAcceptLimit, REJECTED_ENTRY, type RandomSource } from "../random";
import type { Task } from "../scheduler";
import { createDrawGroups, type DrawGroup } from "./drawGroups";
import type { TrialRunner } from "./types";

/** Maps each accepted 16-bit draw to the sum of the dice that it holds. */
function* createSumTable({ sides, dieCount, bound }: DrawGroup): Task<Uint16Array> {
  const sums = new Uint16Array(DRAW_RANGE).fill(REJECTED_ENTRY);
  sums[0] = dieCount;
  yield* runInChunks(bound, (start, end) => {
    for (let draw = start; draw < end; draw++) {
      const lastDigit = draw % sides;
      sums[draw] = (sums[(draw - lastDigit) / sides] ?? 0) + lastDigit;
    }
  });
  const acceptedSums = sums.subarray(0, getAcceptLimit(bound));
  for (let length = bound; length < acceptedSums.length; length *= 2) {
    acceptedSums.copyWithin(length, 0, length);
  }
  return sums;
}

/** For conditions on the total alone: adds the dice of each draw by lookup, without unpacking. */
export function* createTotalTrialRunner(
  pool: Pool,
  testTotal: (total: number) => boolean,
  random: RandomSource,
): Task<TrialRunner> {
  const hitsByTotal = yield* createArrayInChunks(getMaxTotal(pool) + 1, (total) =>
    Number(testTotal(total)),
  );
  const groups: { sums: Uint16Array; drawCount: number }[] = [];
  for (const group of createDrawGroups(pool)) {
    groups.push({ sums: yield* createSumTable(group), drawCount: group.drawCount });
  }

  return (trialCount, { trialCountsByTotal, hitCountsByTotal }) => {
    const totals = new Uint16Array(trialCount);
    for (const { sums, drawCount } of groups) random.addTableDraws(totals, sums, drawCount);
    let hitCount = 0;
    for (let trial = 0; trial < trialCount; trial++) {
      const total = totals[trial] ?? 0;
      const hit = hitsByTotal[total] ?? 0;
      const count = (trialCountsByTotal[total] ?? 0) + 1;
      trialCountsByTotal[total] = count;
      hitCountsByTotal[total] = count * hit;
      hitCount += hit;
    }
    return hitCount;
  };
}
