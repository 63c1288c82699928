import { useEffect, useState } from "react";

import type { RollRecord } from "@/domain/boards";
import { useServices } from "@/services";

/** Returns a board's roll log, oldest first, and follows its changes. */
export function useRollRecords(boardId: string): readonly RollRecord[] | "loading" | "failed" {
  const { rollLog } = useServices().persistence;
  const [records, setRecords] = useState<ReturnType<typeof useRollRecords>>("loading");

  useEffect(() => {
    // Reads resolve in the order of their calls, so the last result is the latest.
    const loadRecords = () =>
      rollLog.readRecords(boardId).then(setRecords, () => setRecords("failed"));
    void loadRecords();
    return rollLog.subscribe((changedBoardId) => {
      if (changedBoardId === boardId) void loadRecords();
    });
  }, [rollLog, boardId]);

  return records;
}
