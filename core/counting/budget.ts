import { sum } from "d3-array";

import { countOutcomes, type Pool } from "../dice";
import { MAX_ENUMERATED_OUTCOMES } from "./query";

// Work is measured in steps, so that a query succeeds or fails alike on every device.
// One step is about one multiplication and addition of small bigints.
const MAX_STEP_COUNT = 16_000_000;
const STEPS_PER_YIELD = 4_000;
const MAX_BYTE_COUNT = 48_000_000;

const BIGINT_OVERHEAD_BYTES = 32;
/** Arithmetic on bigints of this size takes one further step. */
const BIGINT_BYTES_PER_STEP = 128;

/** The time and memory that one count may use. Small outcome spaces have no limit. */
export class Budget {
  private readonly isUnlimited: boolean;
  private readonly bytesPerCount: number;
  private readonly stepsPerOperation: number;
  private remainingStepCount = MAX_STEP_COUNT;
  private remainingByteCount = MAX_BYTE_COUNT;
  private stepsSinceYield = 0;

  constructor(pool: Pool) {
    const digitByteCount = sum(pool, ({ sides, count }) => count * Math.log2(sides)) / 8;
    this.isUnlimited = countOutcomes(pool) <= MAX_ENUMERATED_OUTCOMES;
    this.bytesPerCount = BIGINT_OVERHEAD_BYTES + digitByteCount;
    this.stepsPerOperation = 1 + digitByteCount / BIGINT_BYTES_PER_STEP;
  }

  /** Returns false, and reserves nothing, if the budget would be exceeded. */
  reserveSteps(stepCount: number, byteCount: number): boolean {
    if (this.isUnlimited) return true;
    if (stepCount > this.remainingStepCount || byteCount > this.remainingByteCount) return false;
    this.remainingStepCount -= stepCount;
    this.remainingByteCount -= byteCount;
    return true;
  }

  /** Reserves operations on, and storage for, bigints as large as the pool's outcome count. */
  reserveArithmetic(operationCount: number, storedBigintCount: number): boolean {
    return this.reserveSteps(
      operationCount * this.stepsPerOperation,
      storedBigintCount * this.bytesPerCount,
    );
  }

  /** Records finished steps. Returns true about once a millisecond, when the task should yield. */
  shouldYieldAfter(stepCount: number): boolean {
    this.stepsSinceYield += stepCount * this.stepsPerOperation;
    if (this.stepsSinceYield < STEPS_PER_YIELD) return false;
    this.stepsSinceYield = 0;
    return true;
  }
}
