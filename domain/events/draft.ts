import {
  CONDITION_KINDS,
  type Clause,
  type Condition,
  type ConditionKind,
} from "@/core/conditions";
import { countDice, MAX_DIE_COUNT, normalizePool, type DieSides, type Pool } from "@/core/dice";
import { parseIntegerInRange } from "@/core/integerRange";

import { getNameError } from "../names";
import { TRIALS_RANGE, type EventDefinition } from "./event";
import { DIE_COUNT_RANGE } from "./validation";

export interface ClauseDraft {
  readonly kind: ConditionKind;
  readonly valueTexts: readonly string[];
  readonly isNegated: boolean;
}

/** An event in the editor. Numbers are held as typed, so that invalid input is not lost. */
export interface EventDraft {
  readonly name: string;
  readonly pool: readonly { readonly sides: DieSides; readonly countText: string }[];
  readonly operator: Condition["operator"];
  readonly clauses: readonly ClauseDraft[];
  readonly trialsText: string;
}

export function createDraft({ name, pool, condition, trials }: EventDefinition): EventDraft {
  return {
    name,
    pool: pool.map(({ sides, count }) => ({ sides, countText: String(count) })),
    operator: condition.operator,
    clauses: condition.clauses.map(({ values, ...clause }) => ({
      ...clause,
      valueTexts: values.map(String),
    })),
    trialsText: String(trials),
  };
}

function isPresent<Value>(value: Value | null): value is Value {
  return value !== null;
}

export function parsePoolDraft(entries: EventDraft["pool"]): Pool | null {
  const parsedEntries = entries.map(({ sides, countText }) => {
    const count = parseIntegerInRange(countText, DIE_COUNT_RANGE);
    return count === null ? null : { sides, count };
  });
  if (entries.length === 0 || !parsedEntries.every(isPresent)) return null;
  return countDice(parsedEntries) <= MAX_DIE_COUNT ? normalizePool(parsedEntries) : null;
}

function parseClauseDraft({ valueTexts, ...clause }: ClauseDraft): Clause | null {
  const values = CONDITION_KINDS[clause.kind].fields.map((field, index) =>
    parseIntegerInRange(valueTexts[index] ?? "", field),
  );
  return values.every(isPresent) ? { ...clause, values } : null;
}

/** Returns null if any field is invalid. */
export function parseDraft(draft: EventDraft): EventDefinition | null {
  const pool = parsePoolDraft(draft.pool);
  const clauses = draft.clauses.map(parseClauseDraft);
  const trials = parseIntegerInRange(draft.trialsText, TRIALS_RANGE);
  if (getNameError(draft.name) || !pool || !clauses.every(isPresent) || !trials) return null;
  return { name: draft.name, pool, condition: { operator: draft.operator, clauses }, trials };
}
