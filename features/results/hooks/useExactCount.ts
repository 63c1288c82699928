import { useCallback } from "react";

import { countOdds, isExactByDefault } from "@/core/counting";
import type { Odds } from "@/core/odds";
import type { SimEvent } from "@/domain/events";
import { useSettings } from "@/features/settings";
import { useTask } from "@/services";

export type ExactCount =
  | { readonly status: "simulatedOnly" | "counting" | "tooLarge"; readonly odds?: undefined }
  | { readonly status: "counted"; readonly odds: Odds };

/** Counts the odds of `event`, or waits for `isRequested` if it has too many outcomes. */
export function useExactCount(
  { pool, condition, lastResult }: SimEvent,
  isRequested: boolean,
): ExactCount {
  const shouldAlwaysCount = useSettings((state) => state.settings.shouldAlwaysCountExactly);
  const storedOdds = lastResult?.isExact ? lastResult : undefined;
  const shouldCount = isRequested || shouldAlwaysCount || isExactByDefault({ pool, condition });
  const createTask = useCallback(() => countOdds({ pool, condition }), [pool, condition]);
  const task = useTask(shouldCount && !storedOdds ? createTask : null);

  const odds = storedOdds ?? task.result;
  return odds ? { status: "counted", odds } : { status: STATUS_WITHOUT_ODDS[task.status] };
}

const STATUS_WITHOUT_ODDS = {
  idle: "simulatedOnly",
  running: "counting",
  done: "tooLarge",
} as const;
