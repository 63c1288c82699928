import type { Clock } from "./clock";

/** Long-running work. It yields its progress about once a millisecond, so it can be paused. */
export type Task<Result, Progress = void> = Generator<Progress, Result, void>;

export interface TaskCallbacks<Result, Progress> {
  onProgress?: (progress: Progress) => void;
  onComplete: (result: Result) => void;
}

export interface Scheduler {
  /** Runs `task` in time slices, starting on a later tick. Returns a function that cancels it. */
  startTask<Result, Progress>(
    task: Task<Result, Progress>,
    callbacks: TaskCallbacks<Result, Progress>,
  ): () => void;
}

export const SLICE_DURATION_MS = 8;

/** Advances one task until `deadline`. */
type SliceRunner = (deadline: number) => void;

/** Creates a round-robin scheduler: all tasks together use one slice per tick. */
export function createScheduler(clock: Clock): Scheduler {
  const queue = new Set<SliceRunner>();
  let isTickScheduled = false;

  function scheduleTick(): void {
    if (isTickScheduled || queue.size === 0) return;
    isTickScheduled = true;
    clock.startTimer(runTick, 0);
  }

  function runTick(): void {
    isTickScheduled = false;
    // Scheduled first, so that a task that throws does not stop the other tasks.
    scheduleTick();
    const deadline = clock.getTime() + SLICE_DURATION_MS;
    for (const runSlice of queue) {
      queue.delete(runSlice);
      runSlice(deadline);
      if (clock.getTime() >= deadline) break;
    }
  }

  return {
    startTask(task, { onProgress, onComplete }) {
      const runSlice: SliceRunner = (deadline) => {
        let step = task.next();
        while (!step.done && clock.getTime() < deadline) step = task.next();
        if (step.done) {
          onComplete(step.value);
        } else {
          queue.add(runSlice);
          onProgress?.(step.value);
        }
      };
      queue.add(runSlice);
      scheduleTick();
      return () => {
        queue.delete(runSlice);
      };
    },
  };
}

/** Runs `task` to completion without slicing. A screen uses it only for small, bounded inputs. */
export function runTaskSync<Result>(task: Task<Result, unknown>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
