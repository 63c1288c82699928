import {
  CONDITION_KINDS,
  createTotalTest,
  getClauseError,
  type Clause,
  type ConditionField,
} from "@/core/conditions";
import {
  countDice,
  formatPool,
  getMaxTotal,
  MAX_DIE_COUNT,
  type Pool,
  type PoolEntry,
} from "@/core/dice";
import { formatInteger } from "@/core/format";
import { getRangeSize, isInRange, type IntegerRange } from "@/core/integerRange";
import type { EventDefinition } from "@/domain/events";

import { frameLikelyTotals } from "./totalsWindow";

/** One number of an event that can be varied. */
export interface WhatIfParameter {
  readonly label: string;
  readonly currentValue: number;
  /** The values worth charting. All are valid, and `currentValue` is among them. */
  readonly domain: IntegerRange;
  /** Set if the chance changes noticeably only over this many values. */
  readonly initialSpan?: number;
  formatValue(value: number): string;
  applyValue(value: number): EventDefinition;
}

function replaceAt<Item>(items: readonly Item[], replacedIndex: number, newItem: Item): Item[] {
  return items.map((item, index) => (index === replacedIndex ? newItem : item));
}

function createPoolParameter(
  event: EventDefinition,
  { sides, count }: PoolEntry,
  entryIndex: number,
): WhatIfParameter {
  return {
    label: `D${sides} in the pool`,
    currentValue: count,
    domain: { min: 1, max: MAX_DIE_COUNT - countDice(event.pool) + count },
    formatValue: (value) => formatPool([{ sides, count: value }]),
    applyValue: (value) => ({
      ...event,
      pool: replaceAt(event.pool, entryIndex, { sides, count: value }),
    }),
  };
}

function getUsefulMax(pool: Pool, unit: ConditionField["unit"]): number {
  const maxSides = Math.max(...pool.map((entry) => entry.sides));
  return { total: getMaxTotal(pool), count: countDice(pool), face: maxSides }[unit];
}

function listClauseParameters(
  event: EventDefinition,
  clause: Clause,
  clauseIndex: number,
): WhatIfParameter[] {
  const { pool, condition } = event;
  const isTotalClause = createTotalTest({ ...condition, clauses: [clause] }) !== null;
  const labelSuffix = condition.clauses.length > 1 ? ` (condition ${clauseIndex + 1})` : "";

  return CONDITION_KINDS[clause.kind].fields.flatMap((field, fieldIndex) => {
    const currentValue = clause.values[fieldIndex];
    if (currentValue === undefined) return [];
    const changeClause = (value: number) => ({
      ...clause,
      values: replaceAt(clause.values, fieldIndex, value),
    });
    const usefulRange = {
      min: isTotalClause ? countDice(pool) : field.min,
      max: getUsefulMax(pool, field.unit),
    };
    // Another value of the clause can be a bound too, as the two ends of a range are.
    const validBounds = [usefulRange.min, usefulRange.max, ...clause.values].filter(
      (value) => isInRange(value, usefulRange) && getClauseError(changeClause(value)) === null,
    );
    return {
      label: field.label + labelSuffix,
      currentValue,
      domain: {
        min: Math.min(currentValue, ...validBounds),
        max: Math.max(currentValue, ...validBounds),
      },
      initialSpan: isTotalClause ? getRangeSize(frameLikelyTotals(pool)) : undefined,
      formatValue: (value) => `${field.label} ${formatInteger(value)}`,
      applyValue: (value) => ({
        ...event,
        condition: {
          ...condition,
          clauses: replaceAt(condition.clauses, clauseIndex, changeClause(value)),
        },
      }),
    };
  });
}

export function listWhatIfParameters(event: EventDefinition): WhatIfParameter[] {
  return [
    ...event.pool.map((entry, index) => createPoolParameter(event, entry, index)),
    ...event.condition.clauses.flatMap((clause, index) =>
      listClauseParameters(event, clause, index),
    ),
  ];
}
