import type { Pool } from "../dice";
import { DRAW_RANGE } from "../random";

/** `drawCount` draws below `bound`. The digits of each, in base `sides`, are `dieCount` dice. */
export interface DrawGroup {
  readonly sides: number;
  readonly dieCount: number;
  readonly bound: number;
  readonly drawCount: number;
}

/** Packs the dice of one trial into as few 16-bit draws per die type as possible. */
export function createDrawGroups(pool: Pool): DrawGroup[] {
  const groups: DrawGroup[] = [];
  for (const { sides, count } of pool) {
    let remainingCount = count;
    while (remainingCount > 0) {
      let dieCount = 0;
      let bound = 1;
      for (; dieCount < remainingCount && bound * sides <= DRAW_RANGE; dieCount++) bound *= sides;
      groups.push({ sides, dieCount, bound, drawCount: Math.floor(remainingCount / dieCount) });
      remainingCount %= dieCount;
    }
  }
  return groups;
}
