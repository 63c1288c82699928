import { sumCountsInRange, type CumulativeCounts } from "@/core/cumulativeCounts";
import { formatInteger } from "@/core/format";
import type { Odds } from "@/core/odds";
import { formatCount, formatFraction, formatReciprocal } from "@/core/oddsFormat";

export const TOO_LARGE_TITLE = "Too large to count";

/** Returns "1 in 6", or what replaces it for an impossible or nearly certain event. */
export function describeFrequency(odds: Odds): string {
  if (odds.favourable === 0n) return "Never succeeds";
  if (odds.favourable === odds.outcomes) return "Always succeeds";
  const reciprocal = formatReciprocal(odds);
  if (reciprocal !== "1.00") return `1 in ${reciprocal}`;
  return `Fails 1 in ${formatReciprocal({ ...odds, favourable: odds.outcomes - odds.favourable })}`;
}

export function describeSuccessCount(odds: Odds): string {
  return `${formatFraction(odds)} ${odds.favourable === 1n ? "succeeds" : "succeed"}`;
}

export function describeWaysToRoll(outcomeCounts: CumulativeCounts, total: number): string {
  const wayCount = sumCountsInRange(outcomeCounts, { min: total, max: total });
  const ways = wayCount === 1n ? "The only way" : `1 of ${formatCount(wayCount)} ways`;
  return `${ways} to roll ${formatInteger(total)}`;
}
