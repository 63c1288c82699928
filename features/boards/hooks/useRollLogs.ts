import { useEffect, useState } from "react";

import type { Task } from "@/core/scheduler";
import type { RollRecord } from "@/domain/boards";
import { useServices } from "@/services";

/**
 * Reads the rolls of `boardIds` and returns what `processRecords` makes of them. It follows their
 * changes only while `isActive`, so a hidden screen adds no work to a roll.
 */
export function useRollLogs<Result extends object>(
  boardIds: readonly string[],
  processRecords: (records: readonly RollRecord[]) => Task<Result>,
  isActive = true,
): Result | "loading" | "failed" {
  const { persistence, scheduler } = useServices();
  const { rollLog } = persistence;
  const [latest, setLatest] = useState<{ boardIds: typeof boardIds; result: Result | "failed" }>();
  const [logVersion, setLogVersion] = useState(0);

  useEffect(() => {
    if (!isActive) return;
    return rollLog.subscribe((boardId) => {
      if (boardIds.includes(boardId)) setLogVersion((version) => version + 1);
    });
  }, [rollLog, boardIds, isActive]);

  useEffect(() => {
    if (!isActive) return;
    let isStale = false;
    let cancelTask: (() => void) | undefined;
    const onComplete = (result: Result | "failed") => setLatest({ boardIds, result });
    rollLog.readRecords(...boardIds).then(
      (records) => {
        if (!isStale) cancelTask = scheduler.startTask(processRecords(records), { onComplete });
      },
      () => {
        if (!isStale) onComplete("failed");
      },
    );
    return () => {
      isStale = true;
      cancelTask?.();
    };
  }, [rollLog, scheduler, boardIds, processRecords, isActive, logVersion]);

  return latest?.boardIds === boardIds ? latest.result : "loading";
}
