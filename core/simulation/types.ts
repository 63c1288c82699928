import type { Condition } from "../conditions";
import type { Pool } from "../dice";

export interface SimulationQuery {
  readonly pool: Pool;
  readonly condition: Condition;
  readonly trials: number;
}

export interface SimulationProgress {
  readonly trialCount: number;
  readonly hitCount: number;
}

/** Both histograms are indexed by total. */
export interface TotalHistograms {
  readonly trialCountsByTotal: Uint32Array;
  readonly hitCountsByTotal: Uint32Array;
}

export interface SimulationResult extends SimulationProgress, TotalHistograms {}

/** Rolls `trialCount` trials, adds them to `histograms` and returns the number of hits. */
export type TrialRunner = (trialCount: number, histograms: TotalHistograms) => number;
