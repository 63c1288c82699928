import { useCallback, useMemo } from "react";

import { countFavourableByTotal, countTotals, type CountQuery } from "@/core/counting";
import { accumulateCounts } from "@/core/cumulativeCounts";
import type { Pool } from "@/core/dice";
import type { SimulationResult } from "@/core/simulation";
import { useTask } from "@/services";

import type { ExactCount } from "./useExactCount";
import type { TotalsData } from "../logic/totalsChart";

function* accumulateOutcomes(pool: Pool) {
  return yield* accumulateCounts(yield* countTotals(pool));
}

function* accumulateFavourable(query: CountQuery) {
  const counts = yield* countFavourableByTotal(query);
  return counts ? yield* accumulateCounts(counts) : undefined;
}

function* accumulateSimulation(simulation: SimulationResult | undefined) {
  return (
    simulation && {
      trialCounts: yield* accumulateCounts({ minTotal: 0, counts: simulation.trialCountsByTotal }),
      hitCounts: yield* accumulateCounts({ minTotal: 0, counts: simulation.hitCountsByTotal }),
    }
  );
}

/** Returns the series of the totals chart. Each appears as soon as it has been computed. */
export function useTotalsData(
  { pool, condition }: CountQuery,
  countStatus: ExactCount["status"],
  simulation: SimulationResult | undefined,
): TotalsData | undefined {
  const outcomeCounts = useTask(useCallback(() => accumulateOutcomes(pool), [pool])).result;
  const createSplitTask = useCallback(
    () => accumulateFavourable({ pool, condition }),
    [pool, condition],
  );
  const split = useTask(countStatus === "counted" ? createSplitTask : null);
  const favourableCounts = split.result;
  const isCountingSplit = countStatus === "counting" || split.status === "running";
  const simulated = useTask(
    useCallback(() => accumulateSimulation(simulation), [simulation]),
  ).result;
  return useMemo(
    () => outcomeCounts && { outcomeCounts, favourableCounts, isCountingSplit, simulated },
    [outcomeCounts, favourableCounts, isCountingSplit, simulated],
  );
}
