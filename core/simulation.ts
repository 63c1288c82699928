import { testTotal, type Condition } from "./conditions";
import { countDice, getMaxTotal, type Pool } from "./dice";
import { RandomSource, type FillRandomBytes } from "./random";
import type { Task } from "./scheduler";

export interface SimulationQuery {
  readonly pool: Pool;
  readonly condition: Condition;
  readonly trials: number;
}

export interface SimulationProgress {
  readonly trialCount: number;
  readonly hitCount: number;
}

export interface SimulationResult extends SimulationProgress {
  /** Both histograms are indexed by total. */
  readonly trialCountsByTotal: Uint32Array;
  readonly hitCountsByTotal: Uint32Array;
}

const DRAW_BUFFER_LENGTH = 32_768;
const DICE_PER_YIELD = 10_000;

export function* simulateEvent(
  { pool, condition, trials }: SimulationQuery,
  fillRandomBytes: FillRandomBytes,
): Task<SimulationResult, SimulationProgress> {
  const random = new RandomSource(fillRandomBytes, DRAW_BUFFER_LENGTH);
  const trialCountsByTotal = new Uint32Array(getMaxTotal(pool) + 1);
  const hitCountsByTotal = new Uint32Array(trialCountsByTotal.length);
  const trialsPerYield = Math.ceil(DICE_PER_YIELD / countDice(pool));
  let hitCount = 0;

  for (let trialCount = 1; trialCount <= trials; trialCount++) {
    let total = 0;
    for (const { sides, count } of pool) {
      for (let dieIndex = 0; dieIndex < count; dieIndex++) total += random.rollDie(sides);
    }
    trialCountsByTotal[total] = (trialCountsByTotal[total] ?? 0) + 1;
    if (testTotal(condition, total)) {
      hitCountsByTotal[total] = (hitCountsByTotal[total] ?? 0) + 1;
      hitCount++;
    }
    if (trialCount % trialsPerYield === 0) yield { trialCount, hitCount };
  }
  return { trialCount: trials, hitCount, trialCountsByTotal, hitCountsByTotal };
}
