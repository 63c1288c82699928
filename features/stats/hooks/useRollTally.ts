import { useEffect, useState } from "react";

import { tallyRolls, type RollTally } from "@/domain/stats";
import { useServices } from "@/services";

/**
 * Tallies the roll logs of `boardIds`, and follows their changes only while `isActive`, so a
 * hidden Stats tab adds no work to a roll. Returns undefined until the first tally.
 */
export function useRollTally(
  boardIds: readonly string[],
  isActive: boolean,
): RollTally | undefined {
  const { persistence, scheduler } = useServices();
  const { rollLog } = persistence;
  const [latest, setLatest] = useState<{ boardIds: readonly string[]; tally: RollTally }>();
  const [logVersion, setLogVersion] = useState(0);

  useEffect(() => {
    if (isActive) return rollLog.subscribe(() => setLogVersion((version) => version + 1));
  }, [rollLog, isActive]);

  useEffect(() => {
    if (!isActive) return;
    let isStale = false;
    let cancelTask: (() => void) | undefined;
    void Promise.all(boardIds.map((boardId) => rollLog.readRecords(boardId))).then((logs) => {
      if (isStale) return;
      cancelTask = scheduler.startTask(tallyRolls(logs), {
        onComplete: (tally) => setLatest({ boardIds, tally }),
      });
    });
    return () => {
      isStale = true;
      cancelTask?.();
    };
  }, [rollLog, scheduler, boardIds, isActive, logVersion]);

  return latest?.boardIds === boardIds ? latest.tally : undefined;
}
