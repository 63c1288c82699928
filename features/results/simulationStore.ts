import { createStore, type StoreApi } from "zustand/vanilla";

import {
  simulateEvent,
  type SimulationProgress,
  type SimulationQuery,
  type SimulationResult,
} from "@/core/simulation";
import type { Services } from "@/services";

/** Rendering every slice's progress would cost more than the trials themselves. */
const PROGRESS_INTERVAL_MS = 100;

export type SimulationRun =
  | { readonly status: "running"; readonly progress: SimulationProgress }
  | { readonly status: "done"; readonly result: SimulationResult }
  | { readonly status: "cancelled" };

interface SimulationState {
  readonly run: SimulationRun;
  /** Cancels the run in progress, so a stale run cannot overwrite this one. */
  startRun(): void;
  cancelRun(): void;
}

export type SimulationStore = StoreApi<SimulationState>;

const INITIAL_RUN: SimulationRun = { status: "running", progress: { trialCount: 0, hitCount: 0 } };

export function createSimulationStore(
  { scheduler, fillRandomBytes, clock }: Pick<Services, "scheduler" | "fillRandomBytes" | "clock">,
  query: SimulationQuery,
): SimulationStore {
  let cancelTask: (() => void) | undefined;

  return createStore<SimulationState>((set, get) => ({
    run: INITIAL_RUN,

    startRun() {
      cancelTask?.();
      set({ run: INITIAL_RUN });
      let lastReportTime = clock.getTime();
      cancelTask = scheduler.startTask(simulateEvent(query, fillRandomBytes), {
        onProgress(progress) {
          if (clock.getTime() - lastReportTime < PROGRESS_INTERVAL_MS) return;
          lastReportTime = clock.getTime();
          set({ run: { status: "running", progress } });
        },
        onComplete: (result) => set({ run: { status: "done", result } }),
      });
    },

    cancelRun() {
      cancelTask?.();
      if (get().run.status === "running") set({ run: { status: "cancelled" } });
    },
  }));
}
