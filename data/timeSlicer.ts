import type { Clock } from "@/core/clock";
import { SLICE_DURATION_MS } from "@/core/scheduler";

/**
 * Returns a function for a long asynchronous loop to await between its steps. It lets the screen
 * paint once per slice, which awaiting a browser's synchronous storage does not.
 */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStartTime = clock.getTime();
  return async () => {
    if (clock.getTime() - sliceStartTime < SLICE_DURATION_MS) return;
    await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
    sliceStartTime = clock.getTime();
  };
}
