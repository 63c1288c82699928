import { formatPool } from "@/core/dice";
import { formatQuantity } from "@/core/format";
import { formatPercent } from "@/core/oddsFormat";
import type { EventDefinition, EventResult } from "@/domain/events";

interface ResultSummary {
  readonly figure: string;
  readonly label: "Exact" | "Simulated" | "Not run";
}

export function describePoolAndTrials({ pool, trials }: EventDefinition): string {
  return `${formatPool(pool)} · ${formatQuantity(trials, "trial")}`;
}

export function describeLastResult(result: EventResult | null): ResultSummary {
  if (result === null) return { figure: "–", label: "Not run" };
  if (result.isExact) return { figure: formatPercent(result), label: "Exact" };
  // A simulation cannot establish 0% or 100%.
  if (result.favourable === 0n) return { figure: "No hits", label: "Simulated" };
  if (result.favourable === result.outcomes) return { figure: "No misses", label: "Simulated" };
  return { figure: formatPercent(result), label: "Simulated" };
}
