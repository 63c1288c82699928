import { useCallback, useState } from "react";

import type { Odds } from "@/core/odds";
import type { Task } from "@/core/scheduler";
import { useTask } from "@/services";

import type { CountChance } from "../logic/whatIfSearch";

export type OddsByValue = ReadonlyMap<number, Odds | null>;

function* countSeries(
  countChance: CountChance,
  values: readonly number[],
  onCounted: (value: number, odds: Odds | null) => void,
): Task<void> {
  for (const value of values) onCounted(value, yield* countChance(value));
}

/** Counts `values` one after another. The returned map grows as they complete. */
export function useChanceSeries(countChance: CountChance, values: readonly number[]): OddsByValue {
  const [oddsByValue, setOddsByValue] = useState<OddsByValue>(new Map());
  useTask(
    useCallback(
      () =>
        countSeries(countChance, values, (value, odds) =>
          setOddsByValue((previous) => new Map(previous).set(value, odds)),
        ),
      [countChance, values],
    ),
  );
  return oddsByValue;
}
