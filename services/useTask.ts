import { useEffect, useState } from "react";

import type { Task } from "@/core/scheduler";

import { useServices } from "./ServicesContext";

export type TaskState<Result> =
  | { readonly status: "idle" | "running"; readonly result?: undefined }
  | { readonly status: "done"; readonly result: Result };

/**
 * Runs a task on the scheduler while mounted. A new `createTask` cancels the previous task and
 * discards its result, so callers wrap it in `useCallback`. With null, nothing runs.
 */
export function useTask<Result>(
  createTask: (() => Task<Result, unknown>) | null,
): TaskState<Result> {
  const { scheduler } = useServices();
  const [completed, setCompleted] = useState<{ source: typeof createTask; result: Result }>();

  useEffect(() => {
    if (!createTask) return;
    return scheduler.startTask(createTask(), {
      onComplete: (result) => setCompleted({ source: createTask, result }),
    });
  }, [scheduler, createTask]);

  if (!createTask) return { status: "idle" };
  if (completed?.source !== createTask) return { status: "running" };
  return { status: "done", result: completed.result };
}
