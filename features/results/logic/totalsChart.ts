import { sumCountsInRange, type CumulativeCounts } from "@/core/cumulativeCounts";
import { formatInteger } from "@/core/format";
import { formatRange, type IntegerRange } from "@/core/integerRange";
import type { Odds } from "@/core/odds";
import { formatCount, formatPercent } from "@/core/oddsFormat";

export type TotalsMode = "exactly" | "atLeast" | "atMost";

export interface TotalsData {
  readonly outcomeCounts: CumulativeCounts;
  /** Absent if the successes were not counted exactly. */
  readonly favourableCounts?: CumulativeCounts;
  readonly isCountingSplit: boolean;
  /** Absent until a simulation completes. */
  readonly simulated?: {
    readonly trialCounts: CumulativeCounts;
    readonly hitCounts: CumulativeCounts;
  };
}

/** The figures of one bar. */
interface TotalsSlice {
  readonly chance: Odds;
  readonly favourableCount?: bigint;
  readonly simulated?: { readonly chance: Odds; readonly hitCount: bigint };
}

const ALL_TOTALS: IntegerRange = { min: -Infinity, max: Infinity };

export function measureSlice(data: TotalsData, bin: IntegerRange, mode: TotalsMode): TotalsSlice {
  const totals = {
    exactly: bin,
    atLeast: { ...ALL_TOTALS, min: bin.min },
    atMost: { ...ALL_TOTALS, max: bin.max },
  }[mode];
  const getShare = (counts: CumulativeCounts): Odds => ({
    favourable: sumCountsInRange(counts, totals),
    outcomes: sumCountsInRange(counts, ALL_TOTALS),
  });
  const { outcomeCounts, favourableCounts, simulated } = data;
  return {
    chance: getShare(outcomeCounts),
    favourableCount: favourableCounts && sumCountsInRange(favourableCounts, totals),
    simulated: simulated && {
      chance: getShare(simulated.trialCounts),
      hitCount: sumCountsInRange(simulated.hitCounts, totals),
    },
  };
}

/** Returns the chance to succeed within a slice: exact, or scaled by its simulated hit rate. */
export function getSuccessChance({ chance, favourableCount, simulated }: TotalsSlice): Odds {
  if (favourableCount !== undefined || !simulated?.hitCount) {
    return { ...chance, favourable: favourableCount ?? 0n };
  }
  return {
    favourable: chance.favourable * simulated.hitCount,
    outcomes: chance.outcomes * simulated.chance.favourable,
  };
}

export function describeTotals(bin: IntegerRange, mode: TotalsMode = "exactly"): string {
  if (mode === "atLeast") return `At least ${formatInteger(bin.min)}`;
  if (mode === "atMost") return `At most ${formatInteger(bin.max)}`;
  return `Total ${formatRange(bin)}`;
}

function describeSplit(count: bigint, noun: string, successCount: bigint | undefined): string {
  const quantity = `${formatCount(count)} ${noun}${count === 1n ? "" : "s"}`;
  if (successCount === undefined) return quantity;
  return `${quantity}, ${formatCount(successCount)} ${successCount === 1n ? "succeeds" : "succeed"}`;
}

export function describeSlice({ chance, favourableCount, simulated }: TotalsSlice): string[] {
  const exactLine = describeSplit(chance.favourable, "outcome", favourableCount);
  if (!simulated) return [exactLine];
  const { favourable: trialCount, outcomes: allTrialCount } = simulated.chance;
  if (trialCount === 0n) return [exactLine, "Simulated: no trials"];
  if (favourableCount === undefined) {
    return [exactLine, `Simulated: ${describeSplit(trialCount, "trial", simulated.hitCount)}`];
  }
  return [
    exactLine,
    `Simulated: ${trialCount === allTrialCount ? "every trial" : formatPercent(simulated.chance)}`,
  ];
}

/** Returns a note for a chart whose split into successes and failures is not exact. */
export function describeSplitSource({
  favourableCounts,
  isCountingSplit,
  simulated,
}: TotalsData): string | null {
  if (favourableCounts) return null;
  if (simulated)
    return "Bar heights are exact. The split into successes and failures is simulated.";
  return isCountingSplit ? null : "Successes appear in the bars when a run completes.";
}
