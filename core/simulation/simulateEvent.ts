import { createTotalTest } from "../conditions";
import { countDice, getMaxTotal } from "../dice";
import { RandomSource, type FillRandomBytes } from "../random";
import type { Task } from "../scheduler";
import { createFaceTrialRunner } from "./faceTrials";
import { createTotalTrialRunner } from "./totalTrials";
import type { SimulationProgress, SimulationQuery, SimulationResult, TrialRunner } from "./types";

const DRAW_BUFFER_LENGTH = 8_192;
const DICE_PER_YIELD = 10_000;
/** Testing and recording a trial takes about as long as rolling this many dice. */
const TRIAL_OVERHEAD_DIE_COUNT = 6;

function* createTrialRunner(
  { pool, condition }: SimulationQuery,
  random: RandomSource,
): Task<TrialRunner> {
  const testTotal = createTotalTest(condition, countDice(pool));
  if (testTotal === null) return createFaceTrialRunner(pool, condition, random);
  return yield* createTotalTrialRunner(pool, testTotal, random);
}

/** Rolls every die of every trial. It never reads an exact count, so each checks the other. */
export function* simulateEvent(
  query: SimulationQuery,
  fillRandomBytes: FillRandomBytes,
): Task<SimulationResult, SimulationProgress> {
  const { pool, trials } = query;
  let trialCount = 0;
  let hitCount = 0;

  const setup = createTrialRunner(query, new RandomSource(fillRandomBytes, DRAW_BUFFER_LENGTH));
  let setupStep = setup.next();
  for (; !setupStep.done; setupStep = setup.next()) yield { trialCount, hitCount };
  const runTrials = setupStep.value;

  const histograms = {
    trialCountsByTotal: new Uint32Array(getMaxTotal(pool) + 1),
    hitCountsByTotal: new Uint32Array(getMaxTotal(pool) + 1),
  };
  const trialsPerYield = Math.ceil(DICE_PER_YIELD / (countDice(pool) + TRIAL_OVERHEAD_DIE_COUNT));
  while (trialCount < trials) {
    const batchSize = Math.min(trialsPerYield, trials - trialCount);
    hitCount += runTrials(batchSize, histograms);
    trialCount += batchSize;
    yield { trialCount, hitCount };
  }
  return { trialCount, hitCount, ...histograms };
}
