import { useEffect, useEffectEvent } from "react";

import { createOdds, type Odds } from "@/core/odds";
import type { SimulationResult } from "@/core/simulation";
import type { EventResult, SimEvent } from "@/domain/events";
import { useEvents } from "@/features/events";

/** Stores the result of a completed run with its event: the exact odds if there are any. */
export function useRecordResult(
  event: SimEvent,
  simulation: SimulationResult | undefined,
  exactOdds: Odds | undefined,
): void {
  const recordResult = useEvents((state) => state.recordResult);
  const storeResult = useEffectEvent((result: EventResult) => recordResult(event, result));

  useEffect(() => {
    if (!simulation) return;
    const odds = exactOdds ?? createOdds(simulation.hitCount, simulation.trialCount);
    storeResult({ ...odds, isExact: exactOdds !== undefined });
  }, [simulation, exactOdds]);
}
