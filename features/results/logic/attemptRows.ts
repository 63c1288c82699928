import { listAttemptChances, type AttemptChances } from "@/core/firstSuccess";
import type { Odds } from "@/core/odds";
import { formatLogProbability, formatPercent } from "@/core/oddsFormat";

export interface AttemptRow extends AttemptChances {
  readonly percentOn: string;
  readonly percentBy: string;
}

export function listAttemptRows(odds: Odds): AttemptRow[] {
  const isCertain = odds.favourable === odds.outcomes;
  return listAttemptChances(odds).map((chances) => {
    if (chances.attempt === 1) {
      return { ...chances, percentOn: formatPercent(odds), percentBy: formatPercent(odds) };
    }
    return {
      ...chances,
      percentOn: isCertain ? "0%" : formatLogProbability(chances.logChanceOn),
      percentBy: isCertain ? "100%" : formatLogProbability(chances.logChanceBy),
    };
  });
}
