import { useEffect, useState } from "react";

import { createOdds } from "@/core/odds";
import type { SimEvent } from "@/domain/events";
import { useEvents } from "@/features/events";
import { useServices } from "@/services";

import { createSimulationStore, type SimulationStore } from "../simulationStore";

/** Simulates `event` from mount, and cancels a run in progress when the screen loses focus. */
export function useSimulationStore(event: SimEvent, isFocused: boolean): SimulationStore {
  const services = useServices();
  const recordResult = useEvents((state) => state.recordResult);
  const [store] = useState(() =>
    createSimulationStore(services, event, ({ hitCount, trialCount }) =>
      recordResult(event, { ...createOdds(hitCount, trialCount), isExact: false }),
    ),
  );

  useEffect(() => {
    if (!isFocused) return;
    const { run, startRun, cancelRun } = store.getState();
    if (run.status === "running") startRun();
    return cancelRun;
  }, [store, isFocused]);

  return store;
}
