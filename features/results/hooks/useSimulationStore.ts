import { useEffect, useState } from "react";

import type { SimulationQuery } from "@/core/simulation";
import { useServices } from "@/services";

import { createSimulationStore, type SimulationStore } from "../simulationStore";

/** Simulates the first `query`, and cancels a run in progress when the screen loses focus. */
export function useSimulationStore(query: SimulationQuery, isFocused: boolean): SimulationStore {
  const services = useServices();
  const [store] = useState(() => createSimulationStore(services, query));

  useEffect(() => {
    if (!isFocused) return;
    const { run, startRun, cancelRun } = store.getState();
    if (run.status === "running") startRun();
    return cancelRun;
  }, [store, isFocused]);

  return store;
}
