import { formatInteger } from "../format";
import type { ConditionKindDefinition } from "./types";

function defineTotalKind(
  comparison: string,
  example: string,
  compareTotal: (total: number, target: number) => boolean,
): ConditionKindDefinition {
  return {
    title: `Total is ${comparison}`,
    example,
    fields: [{ label: "Total", unit: "total", min: 0, max: 20_000, defaultValue: 7 }],
    describeClause: ([target = 0], isNegated) =>
      `total is ${isNegated ? "not " : ""}${comparison} ${formatInteger(target)}`,
    testTotal: ([target = 0], total) => compareTotal(total, target),
  };
}

export const CONDITION_KINDS = {
  totalGte: defineTotalKind("at least", "15 or more on a D20", (total, target) => total >= target),
  totalLte: defineTotalKind("at most", "45 or less on a D100", (total, target) => total <= target),
  totalEq: defineTotalKind("exactly", "Exactly 7 on 2×D6", (total, target) => total === target),
} satisfies Record<string, ConditionKindDefinition>;

export type ConditionKind = keyof typeof CONDITION_KINDS;

/** In the order that the editor offers them. */
export const CONDITION_KIND_NAMES = Object.keys(CONDITION_KINDS) as ConditionKind[];
